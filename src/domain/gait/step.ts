import type {Foot} from '../model/device';
import type {FootStrike} from '../model/sample';

/** With no step for this long, the runner has been standing since the last one. */
export const STANDING_TIMEOUT_MS = 3000;

export interface Step {
  foot: Foot;
  /** When the foot landed, in recording time, with the variable Bluetooth latency removed. */
  timeMs: number;
  /** Time since this foot's previous step, on the tracker's clock. Null after a stop or a restart. */
  strideMs: number | null;
  contactMs: number;
  footStrike: FootStrike;
  pronationDeg: number;
}
