import type {Sample} from '../../domain/model/sample';
import type {Clock} from '../../services/clock';

const RETRY_INTERVAL_MS = 5000;

interface SampleWriterOptions {
  clock: Clock;
  /** Stores `samples` with the run's current checkpoint, atomically. */
  writeSamples(samples: Sample[]): Promise<void>;
  onFailure(error: unknown): void;
  onRecovery(): void;
}

/** Writes samples as they are made, one write at a time. It keeps a sample until its write succeeds. */
export class SampleWriter {
  private unwrittenSamples: Sample[] = [];
  private isDirty = false;
  private activeWrite: Promise<void> | null = null;
  private failedAtMs: number | null = null;

  constructor(private readonly options: SampleWriterOptions) {}

  hasFault(): boolean {
    return this.failedAtMs !== null;
  }

  addSample(sample: Sample): void {
    this.unwrittenSamples.push(sample);
    this.isDirty = true;
  }

  markCheckpointChanged(): void {
    this.isDirty = true;
  }

  /** Starts a write if one is needed, unless one failed under 5 s ago. */
  advanceClock(): void {
    const isRetryDue =
      this.failedAtMs === null ||
      this.options.clock.getMonotonicTimeMs() - this.failedAtMs >= RETRY_INTERVAL_MS;
    if (this.isDirty && this.activeWrite === null && isRetryDue) {
      // `onFailure` receives the error.
      this.flush().catch(() => {});
    }
  }

  /** Resolves once everything is stored. Rejects when a write fails. */
  flush(): Promise<void> {
    this.activeWrite ??= this.writeWhileDirty().finally(() => (this.activeWrite = null));
    return this.activeWrite.then(() => (this.isDirty ? this.flush() : undefined));
  }

  private async writeWhileDirty(): Promise<void> {
    while (this.isDirty) {
      const samples = this.unwrittenSamples;
      this.unwrittenSamples = [];
      this.isDirty = false;
      try {
        await this.options.writeSamples(samples);
      } catch (error) {
        this.unwrittenSamples = samples.concat(this.unwrittenSamples);
        this.isDirty = true;
        this.failedAtMs = this.options.clock.getMonotonicTimeMs();
        this.options.onFailure(error);
        throw error;
      }
      if (this.hasFault()) {
        this.failedAtMs = null;
        this.options.onRecovery();
      }
    }
  }
}
