import {CUE_TYPES, type Cue, type CueChannelName, type CueType} from '../../domain/model/cue';
import type {Clock} from '../../services/clock';
import type {CueChannel} from '../../services/cueChannel';

/** The longest cue takes about 8 s to speak. A delivery that outlasts this has hung. */
const DELIVERY_TIMEOUT_MS = 15_000;

/** A cue that has waited longer is dropped. Warnings and splits outlive one hung delivery. */
const MAX_QUEUED_MS: Record<CueType, number> = {
  warning: 30_000,
  split: 30_000,
  hrZone: 15_000,
  pace: 15_000,
  technique: 15_000,
};

export interface CueQueueOptions {
  /** Channels that share one output. A cue plays on the first that works, and counts for the rest. */
  channelNames: readonly CueChannelName[];
  /** Time for which a delivered cue is not replaced by one of lower priority. */
  holdMs: number;
  /** Time after which a delivered cue is removed from the output. */
  displayMs?: number;
  channels: Record<CueChannelName, CueChannel>;
  clock: Clock;
  isChannelEnabled(channelName: CueChannelName): boolean;
  onDelivery(cue: Cue, channelName: CueChannelName): void;
  onError(error: unknown): void;
}

interface TimedCue {
  cue: Cue;
  timeMs: number;
}

/** 0 is the highest priority. */
function getPriorityIndex({cue}: TimedCue): number {
  return CUE_TYPES.indexOf(cue.type);
}

/** Delivers cues to one output, one at a time and by priority. Uses no timer. */
export class CueQueue {
  private queuedCues: TimedCue[] = [];
  private activeCue: TimedCue | null = null;
  private deliveredCue: TimedCue | null = null;

  constructor(private readonly options: CueQueueOptions) {}

  enqueueCues(cues: readonly Cue[]): void {
    const timeMs = this.options.clock.getMonotonicTimeMs();
    this.queuedCues = [...this.queuedCues, ...cues.map(cue => ({cue, timeMs}))].sort(
      (first, second) =>
        getPriorityIndex(first) - getPriorityIndex(second) || first.timeMs - second.timeMs,
    );
    // Deferred to a microtask, so that cues from separate calls in one event are sorted together.
    Promise.resolve()
      .then(() => this.advanceClock())
      .catch(this.options.onError);
  }

  advanceClock(): void {
    if (this.isIdle()) {
      return;
    }
    const nowMs = this.options.clock.getMonotonicTimeMs();
    if (this.activeCue !== null && nowMs - this.activeCue.timeMs >= DELIVERY_TIMEOUT_MS) {
      this.cancelOutput();
    }
    this.expireDeliveredCue(nowMs);
    this.queuedCues = this.queuedCues.filter(
      ({cue, timeMs}) => nowMs - timeMs <= MAX_QUEUED_MS[cue.type],
    );
    const [nextCue] = this.queuedCues;
    if (nextCue !== undefined && this.activeCue === null && !this.isDeferred(nextCue, nowMs)) {
      this.queuedCues.shift();
      this.activeCue = {cue: nextCue.cue, timeMs: nowMs};
      this.deliverCue(this.activeCue).catch(this.options.onError);
    }
  }

  cancelAll(): void {
    this.queuedCues = [];
    if (!this.isIdle()) {
      this.cancelOutput();
    }
  }

  isIdle(): boolean {
    return this.queuedCues.length === 0 && this.activeCue === null && this.deliveredCue === null;
  }

  private isDeferred(nextCue: TimedCue, nowMs: number): boolean {
    return (
      this.deliveredCue !== null &&
      nowMs - this.deliveredCue.timeMs < this.options.holdMs &&
      getPriorityIndex(nextCue) > getPriorityIndex(this.deliveredCue)
    );
  }

  private expireDeliveredCue(nowMs: number): void {
    const {holdMs, displayMs} = this.options;
    if (this.deliveredCue === null || nowMs - this.deliveredCue.timeMs < (displayMs ?? holdMs)) {
      return;
    }
    this.deliveredCue = null;
    if (displayMs !== undefined && this.activeCue === null) {
      this.cancelOutput();
    }
  }

  private cancelOutput(): void {
    this.activeCue = null;
    this.deliveredCue = null;
    for (const channelName of this.options.channelNames) {
      this.options.channels[channelName].cancel().catch(this.options.onError);
    }
  }

  /** `this.activeCue !== timedCue` after an await means that the delivery was cancelled. */
  private async deliverCue(timedCue: TimedCue): Promise<void> {
    const {channels, onDelivery, onError} = this.options;
    const channelNames = await this.listUsableChannels();
    while (channelNames.length > 0 && this.activeCue === timedCue) {
      try {
        await channels[channelNames[0]].deliver(timedCue.cue);
        channelNames.forEach(channelName => onDelivery(timedCue.cue, channelName));
        break;
      } catch (error) {
        onError(error);
        channelNames.shift();
      }
    }
    if (this.activeCue !== timedCue) {
      return;
    }
    this.activeCue = null;
    this.deliveredCue = channelNames.length > 0 ? timedCue : null;
    this.advanceClock();
  }

  private async listUsableChannels(): Promise<CueChannelName[]> {
    const {channelNames, channels, isChannelEnabled, onError} = this.options;
    const usableNames: CueChannelName[] = [];
    for (const channelName of channelNames.filter(isChannelEnabled)) {
      try {
        if (await channels[channelName].isAvailable()) {
          usableNames.push(channelName);
        }
      } catch (error) {
        onError(error);
      }
    }
    return usableNames;
  }
}
