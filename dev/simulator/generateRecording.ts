import {
  encodePayloadHex,
  type Recording,
  type RecordingEvent,
  type RecordingHeader,
} from '../recording/recordingFormat';
import {generateSeconds, type RunSegment} from './runPlan';
import type {SimulatedEvent} from './simulatedRunner';

function convertEvent(event: SimulatedEvent): RecordingEvent {
  if (event.type === 'fix') {
    return event;
  }
  const {payload, ...fields} = event;
  return {...fields, payloadHex: encodePayloadHex(payload)};
}

/** Returns a recording of `segments`, which ends with Finish. */
export function generateRecording(
  header: RecordingHeader,
  segments: RunSegment[],
  seed: number,
): Recording {
  const {runType, profile} = header;
  const seconds = [...generateSeconds({seed, heightCm: profile.heightCm, runType, segments})];
  const finishEvent: RecordingEvent = {elapsedMs: 1000 * seconds.length, type: 'finish'};
  return {header, events: [...seconds.flat().map(convertEvent), finishEvent]};
}
