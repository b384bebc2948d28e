import {parseArgs} from 'node:util';
import {formatISO} from 'date-fns';
import * as z from 'zod';
import {formatRecording, getErrorMessage} from '../recording/recordingFormat';
import {generateRecording} from './generateRecording';
import {FORM_PRESETS} from './runningForm';
import {DEFAULT_PROFILE} from './simulatedRunner';

const optionsSchema = z.object({
  minutes: z.coerce.number().positive().max(720).default(20),
  pace: z.coerce.number().min(150).max(900).default(330),
  type: z.enum(['outdoor', 'indoor']).default('outdoor'),
  gps: z.enum(['good', 'urban', 'weak', 'none']).default('good'),
  form: z.enum(['good', 'fair', 'poor']).default('good'),
  seed: z.coerce.number().int().default(1),
});

function printRecording(): void {
  const optionNames = Object.keys(optionsSchema.shape);
  const {values} = parseArgs({
    options: Object.fromEntries(optionNames.map(name => [name, {type: 'string'}])),
  });
  const {minutes, pace, type, gps, form, seed} = optionsSchema.parse(values);
  const recording = generateRecording(
    {
      version: 1,
      startedAt: formatISO(Date.now()),
      runType: type,
      paceTarget: null,
      profile: DEFAULT_PROFILE,
    },
    [{durationS: 60 * minutes, paceSPerKm: pace, gpsQuality: gps, form: FORM_PRESETS[form]}],
    seed,
  );
  process.stdout.write(formatRecording(recording));
}

try {
  printRecording();
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error));
  process.exitCode = 1;
}
