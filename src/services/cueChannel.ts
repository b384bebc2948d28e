import type {Cue} from '../domain/model/cue';

export interface CueChannel {
  /** False when the channel cannot deliver now: no headphones connected, or no ANT+ transport. */
  isAvailable(): Promise<boolean>;
  /**
   * Delivers one cue. A channel that speaks settles only when the utterance has finished, failed
   * or been cancelled, and has restored the music volume by then. The caller submits one at a time.
   */
  deliver(cue: Cue): Promise<void>;
  /** Ends a delivery in progress, which settles its promise. Never rejects. */
  cancel(): Promise<void>;
}
