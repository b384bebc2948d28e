import {Platform, Vibration} from 'react-native';
import {computeSum} from '../../domain/arithmetic';
import type {Cue} from '../../domain/model/cue';
import type {Clock} from '../../services/clock';
import type {CueChannel} from '../../services/cueChannel';

interface VibrationPattern {
  /** A pattern in progress is replaced only by one of equal or higher priority. */
  priority: number;
  /** Alternating pause and pulse durations. */
  androidMs: number[];
  /** The delay before each pulse, from the start of the previous one. */
  iosMs: number[];
}

/** iOS has one pulse length. */
const IOS_PULSE_MS = 400;

const PATTERNS = {
  warning: {
    priority: 2,
    androidMs: [0, 500, 150, 500, 150, 500, 150, 500],
    iosMs: [0, 450, 450, 450, 450],
  },
  // Three quick pulses mean "speed up", and two slow ones "slow down".
  tooSlow: {priority: 1, androidMs: [0, 150, 100, 150, 100, 150], iosMs: [0, 550, 550]},
  tooFast: {priority: 1, androidMs: [0, 700, 500, 700], iosMs: [0, 1300]},
  notice: {priority: 0, androidMs: [0, 300], iosMs: [0]},
} satisfies Record<string, VibrationPattern>;

function selectPattern({type, code}: Cue): VibrationPattern {
  if (type === 'warning') {
    return PATTERNS.warning;
  }
  return code === 'tooSlow' || code === 'tooFast' ? PATTERNS[code] : PATTERNS.notice;
}

/** `deliver` resolves at once: waiting for the pattern would need a timer, and timers can freeze. */
export function createVibrationChannel(clock: Clock): CueChannel {
  let active: {priority: number; endTimeMs: number} | null = null;

  return {
    isAvailable: async () => true,

    async deliver(cue) {
      const {priority, androidMs, iosMs} = selectPattern(cue);
      const timeMs = clock.getMonotonicTimeMs();
      if (active !== null && timeMs < active.endTimeMs && priority < active.priority) {
        return;
      }
      const isIos = Platform.OS === 'ios';
      const durationMs = isIos ? computeSum(iosMs) + IOS_PULSE_MS : computeSum(androidMs);
      active = {priority, endTimeMs: timeMs + durationMs};
      // iOS ignores a pattern while another is in progress.
      Vibration.cancel();
      Vibration.vibrate(isIos ? iosMs : androidMs);
    },

    async cancel() {
      active = null;
      Vibration.cancel();
    },
  };
}
