import * as z from 'zod';
import type {Range} from '../../src/domain/input/numbers';
import {
  HEIGHT_RANGE_CM,
  MAX_HR_RANGE_BPM,
  WEIGHT_RANGE_KG,
} from '../../src/domain/input/profileInput';

const positiveNumber = z.number().positive();
const device = z.enum(['insoleLeft', 'insoleRight', 'hrStrap']);
const elapsedMs = z.number().nonnegative();

const createRangeSchema = ({min, max}: Range) => z.number().min(min).max(max);

/** Also accepts a space for the T, no seconds, and an offset with no colon. */
export function normalizeIsoTime(text: string): string {
  return text
    .replace(' ', 'T')
    .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

const headerSchema = z.object({
  version: z.literal(1),
  startedAt: z
    .string()
    .overwrite(normalizeIsoTime)
    .pipe(
      z.iso.datetime({
        offset: true,
        error: 'expected a time with its UTC offset, such as 2027-01-24T07:12:00+01:00',
      }),
    ),
  runType: z.enum(['outdoor', 'indoor']),
  paceTarget: z
    .union(
      [
        z.object({targetDistanceM: positiveNumber, targetTimeS: positiveNumber}),
        z.object({targetPaceS: positiveNumber}),
      ],
      {
        error:
          'expected null, {targetPaceS} or {targetDistanceM, targetTimeS}, with positive numbers',
      },
    )
    .nullable()
    .default(null),
  profile: z.object({
    heightCm: createRangeSchema(HEIGHT_RANGE_CM),
    weightKg: createRangeSchema(WEIGHT_RANGE_KG),
    birthYear: z.int(),
    maxHr: createRangeSchema(MAX_HR_RANGE_BPM).nullable().default(null),
    units: z.enum(['km', 'mi']),
  }),
});

const eventSchema = z.discriminatedUnion('type', [
  z.object({
    elapsedMs,
    type: z.literal('frame'),
    device,
    payloadHex: z.string().regex(/^(?: *[0-9a-f]{2})* *$/i, 'expected pairs of hexadecimal digits'),
  }),
  z.object({
    elapsedMs,
    type: z.literal('fix'),
    lat: z.number(),
    lon: z.number(),
    accM: z.number().nullable(),
    speedMps: z.number().nullish(),
    ageMs: z.number().nullish(),
  }),
  z.object({elapsedMs, type: z.enum(['outOfRange', 'inRange']), device}),
  z.object({elapsedMs, type: z.literal('clockChange'), offsetMs: z.number()}),
  z.object({elapsedMs, type: z.enum(['pause', 'resume', 'lap', 'finish', 'delete'])}),
  z.object({elapsedMs, type: z.literal('treadmillDistance'), distanceM: z.number()}),
]);

export type RecordingHeader = z.infer<typeof headerSchema>;
export type RecordingEvent = z.infer<typeof eventSchema> & {lineNumber?: number};

export interface Recording {
  header: RecordingHeader;
  events: RecordingEvent[];
}

/** A fault of the recording, as opposed to one of the app. */
export class RecordingError extends Error {
  constructor(
    readonly lineNumber: number | undefined,
    message: string,
  ) {
    super(message);
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

function parseLine<Value>(schema: z.ZodType<Value>, line: string, lineNumber: number): Value {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (error) {
    throw new RecordingError(lineNumber, `expected one JSON object: ${getErrorMessage(error)}`);
  }
  const result = schema.safeParse(json);
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw new RecordingError(
      lineNumber,
      path.length > 0 ? `${path.join('.')}: ${message}` : message,
    );
  }
  return result.data;
}

function validateOrder(events: readonly RecordingEvent[]): void {
  let previousMs = 0;
  let isFinished = false;
  for (const event of events) {
    if (event.elapsedMs < previousMs) {
      throw new RecordingError(
        event.lineNumber,
        `elapsedMs must be at least ${previousMs}, received ${event.elapsedMs}`,
      );
    }
    if (!isFinished && (event.type === 'treadmillDistance' || event.type === 'delete')) {
      throw new RecordingError(event.lineNumber, `type ${event.type} must follow a finish event`);
    }
    previousMs = event.elapsedMs;
    isFinished ||= event.type === 'finish';
  }
}

/** Parses JSON Lines, skipping blank lines. Throws `RecordingError`. */
export function parseRecording(text: string): Recording {
  const [firstLine, ...eventLines] = text
    .split(/\r\n?|\n/)
    .map((line, index) => ({line, lineNumber: index + 1}))
    .filter(({line}) => line.trim() !== '');
  if (firstLine === undefined) {
    throw new RecordingError(1, 'expected a header, found an empty file');
  }
  const header = parseLine(headerSchema, firstLine.line, firstLine.lineNumber);
  const events = eventLines.map(({line, lineNumber}) =>
    Object.assign(parseLine(eventSchema, line, lineNumber), {lineNumber}),
  );
  validateOrder(events);
  return {header, events};
}

export function formatRecording({header, events}: Recording): string {
  return [header, ...events].map(line => `${JSON.stringify(line)}\n`).join('');
}

export function encodePayloadHex(payload: Uint8Array): string {
  return Array.from(payload, byte => byte.toString(16).padStart(2, '0')).join('');
}

export function decodePayloadHex(payloadHex: string): Uint8Array {
  const digits = payloadHex.replaceAll(' ', '');
  return new Uint8Array(digits.length / 2).map((_, index) =>
    parseInt(digits.slice(2 * index, 2 * index + 2), 16),
  );
}
