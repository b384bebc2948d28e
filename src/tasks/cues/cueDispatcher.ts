import type {Cue, CueChannelName, CueSettings} from '../../domain/model/cue';
import type {Clock} from '../../services/clock';
import type {CueChannel} from '../../services/cueChannel';
import type {CrashReporter} from '../../services/platform';
import type {Unsubscribe} from '../../services/unsubscribe';
import {ListenerSet} from '../listenerSet';
import {CueQueue, type CueQueueOptions} from './cueQueue';

const AUDIO_CHANNEL_NAMES: readonly CueChannelName[] = ['speech', 'headphones'];

/** Long enough to read a banner, or to tell one vibration pattern from the next. */
const HOLD_MS = 3000;
const SCREEN_DISPLAY_MS = 8000;
const FALLBACK_INTERVAL_MS = 1000;

const TEST_CUE: Cue = {
  type: 'pace',
  code: 'test',
  title: 'Test cue',
  detail: 'This is how your coach reaches you.',
  speechText: 'This is how your coach sounds. Have a good run.',
};

interface CueDispatcherOptions {
  channels: Record<CueChannelName, CueChannel>;
  clock: Clock;
  getSettings(): CueSettings;
  crashReporter: CrashReporter;
}

/** Sends cues to the enabled channels. Each output has its own queue, so none delays another. */
export class CueDispatcher {
  private readonly audioQueue: CueQueue;
  private readonly queues: CueQueue[];
  private readonly listeners = new ListenerSet<[Cue, CueChannelName]>();
  private isMuted = false;
  private stopFallbackInterval: Unsubscribe | null = null;

  constructor(private readonly options: CueDispatcherOptions) {
    this.audioQueue = this.createQueue({channelNames: AUDIO_CHANNEL_NAMES, holdMs: 0});
    this.queues = [
      this.createQueue({channelNames: ['screen'], holdMs: HOLD_MS, displayMs: SCREEN_DISPLAY_MS}),
      this.audioQueue,
      this.createQueue({channelNames: ['vibration'], holdMs: HOLD_MS}),
      this.createQueue({channelNames: ['watch'], holdMs: HOLD_MS}),
      this.createQueue({channelNames: ['antPlus'], holdMs: HOLD_MS}),
    ];
  }

  /** Never throws or blocks. Cues of a type that is switched off are dropped. */
  dispatchCues(cues: readonly Cue[]): void {
    const {types} = this.options.getSettings();
    this.enqueueCues(cues.filter(cue => cue.type === 'warning' || types[cue.type]));
  }

  /** Applies timeouts. Idempotent; sensor events call it, since timers stop on a locked phone. */
  advanceClock(): void {
    if (this.stopFallbackInterval === null) {
      return;
    }
    this.queues.forEach(queue => queue.advanceClock());
    if (this.queues.every(queue => queue.isIdle())) {
      this.stopFallbackInterval();
      this.stopFallbackInterval = null;
    }
  }

  /** Silences speech and headphones, including the utterance in progress. */
  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    if (isMuted) {
      this.audioQueue.cancelAll();
    }
  }

  /** Replaces any cue in progress, so repeated presses build no backlog. */
  playTestCue(): void {
    this.cancelAll();
    this.enqueueCues([TEST_CUE]);
  }

  cancelAll(): void {
    this.queues.forEach(queue => queue.cancelAll());
    this.advanceClock();
  }

  /** `listener` receives the dispatched object, once per channel that played it, even in part. */
  onDelivery(listener: (cue: Cue, channelName: CueChannelName) => void): Unsubscribe {
    return this.listeners.add(listener);
  }

  private enqueueCues(cues: readonly Cue[]): void {
    if (cues.length === 0) {
      return;
    }
    this.stopFallbackInterval ??= this.options.clock.startInterval(
      () => this.advanceClock(),
      FALLBACK_INTERVAL_MS,
    );
    this.queues.forEach(queue => queue.enqueueCues(cues));
  }

  private createQueue(
    output: Pick<CueQueueOptions, 'channelNames' | 'holdMs' | 'displayMs'>,
  ): CueQueue {
    const {channels, clock, getSettings, crashReporter} = this.options;
    return new CueQueue({
      ...output,
      channels,
      clock,
      isChannelEnabled: channelName =>
        getSettings().channels[channelName] &&
        !(this.isMuted && AUDIO_CHANNEL_NAMES.includes(channelName)),
      onDelivery: (cue, channelName) => this.listeners.emit(cue, channelName),
      onError: error => crashReporter.reportError(error, 'cueChannel'),
    });
  }
}
