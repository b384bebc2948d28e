import {readFile} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import initSqlJs from 'sql.js';
import * as z from 'zod';
import {
  getErrorMessage,
  normalizeIsoTime,
  parseRecording,
  RecordingError,
} from '../recording/recordingFormat';
import {createMemoryStorage} from '../standIns/sqliteInMemory';
import {Replay, type ReplayOutput} from './replay';

const USAGE = 'usage: npm run -s replay -- [--now ISO_TIME] FILE...';

const localTimeSchema = z.union([z.iso.datetime({offset: true, local: true}), z.iso.date()]);

/** `now` is a local time, so its date is the local date whatever its offset. */
function parseLocalDate(now: string): string {
  if (!localTimeSchema.safeParse(normalizeIsoTime(now)).success) {
    throw new Error(
      `--now must be an ISO 8601 time such as 2027-01-24T19:00:00+01:00, received ${now}`,
    );
  }
  return now.slice(0, 'YYYY-MM-DD'.length);
}

/** Relative paths start at `baseDirectory`. Rejects with a message that names the file and line. */
export async function runReplayCommand(
  args: string[],
  baseDirectory: string,
): Promise<ReplayOutput> {
  const {values, positionals: paths} = parseArgs({
    args,
    options: {now: {type: 'string'}},
    allowPositionals: true,
  });
  if (paths.length === 0) {
    throw new Error(USAGE);
  }
  const today = values.now === undefined ? undefined : parseLocalDate(values.now);
  const replay = await Replay.create(createMemoryStorage(await initSqlJs()));
  for (const path of paths) {
    try {
      const text = new TextDecoder().decode(await readFile(resolve(baseDirectory, path)));
      await replay.playRecording(parseRecording(text));
    } catch (error) {
      const location = error instanceof RecordingError ? `${path}: line ${error.lineNumber}` : path;
      throw new Error(`${location}: ${getErrorMessage(error)}`, {cause: error});
    }
  }
  return replay.createOutput(today);
}
