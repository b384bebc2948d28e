import {listLaps} from '../../database/repositories/laps';
import {getRecording} from '../../database/repositories/recordings';
import {requireRun} from '../../database/repositories/runs';
import type {Database} from '../../database/schema';
import {
  createExportFileName,
  EXPORT_FORMATS,
  type ExportFormat,
} from '../../domain/export/exportFormats';
import type {TemporaryFiles} from '../../services/files';
import {listSamples} from '../library/runSummary';

/** A temporary file, ready for the share sheet. */
export interface ShareableFile {
  path: string;
  mimeType: string;
}

export async function createExportFile(
  database: Database,
  temporaryFiles: TemporaryFiles,
  runId: string,
  format: ExportFormat,
): Promise<ShareableFile> {
  const {runKey, run} = await requireRun(database, runId);
  const {mimeType, formatRun} = EXPORT_FORMATS[format];
  const text = formatRun({
    run,
    samples: await listSamples(database, runId),
    laps: await listLaps(database, runKey),
    pauses: (await getRecording(database, runKey)).pauses,
  });
  const path = await temporaryFiles.createPath(createExportFileName(run, format));
  await temporaryFiles.appendText(path, text);
  return {path, mimeType};
}
