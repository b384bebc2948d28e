import type {Cue, CueChannelName} from '../../src/domain/model/cue';
import type {CueChannel} from '../../src/services/cueChannel';
import {ListenerSet} from '../../src/tasks/listenerSet';
import type {VirtualClock} from './virtualClock';

type HardwareChannelName = Exclude<CueChannelName, 'screen'>;

interface CueLogEntry {
  channel: HardwareChannelName;
  cue: Cue;
  /** `VirtualClock.getElapsedMs()` at the start and at the end of the delivery. */
  startMs: number;
  endMs: number | null;
}

/** 200 words a minute. */
const SPEECH_MS_PER_WORD = 300;

/** The deliveries of all fake channels, oldest first. */
export class CueLog {
  readonly entries: CueLogEntry[] = [];
  readonly listeners = new ListenerSet<[CueLogEntry]>();

  listCodes(channel: HardwareChannelName): string[] {
    return this.entries.filter(entry => entry.channel === channel).map(entry => entry.cue.code);
  }
}

class FakeCueChannel implements CueChannel {
  isConnected = true;
  isFailing = false;
  private endDelivery: (() => void) | null = null;

  constructor(
    private readonly name: HardwareChannelName,
    private readonly clock: VirtualClock,
    private readonly log: CueLog,
  ) {}

  async isAvailable(): Promise<boolean> {
    return this.isConnected;
  }

  async deliver(cue: Cue): Promise<void> {
    if (this.isFailing) {
      throw new Error(`channel ${this.name} failed to deliver code ${cue.code}`);
    }
    const entry: CueLogEntry = {
      channel: this.name,
      cue,
      startMs: this.clock.getElapsedMs(),
      endMs: null,
    };
    this.log.entries.push(entry);
    this.log.listeners.emit(entry);
    if (this.name === 'speech' || this.name === 'headphones') {
      await this.speakText(cue.speechText);
    }
    entry.endMs = this.clock.getElapsedMs();
  }

  async cancel(): Promise<void> {
    this.endDelivery?.();
  }

  private speakText(text: string): Promise<void> {
    return new Promise(resolve => {
      this.endDelivery = resolve;
      this.clock.startHardwareTimeout(resolve, SPEECH_MS_PER_WORD * text.split(' ').length);
    });
  }
}

export function createFakeCueChannels(
  clock: VirtualClock,
  log: CueLog,
): Record<HardwareChannelName, FakeCueChannel> {
  return {
    speech: new FakeCueChannel('speech', clock, log),
    vibration: new FakeCueChannel('vibration', clock, log),
    watch: new FakeCueChannel('watch', clock, log),
    headphones: new FakeCueChannel('headphones', clock, log),
    antPlus: new FakeCueChannel('antPlus', clock, log),
  };
}
