import type {RunCheckpoint} from '../../database/repositories/recordings';
import type {Sample} from '../../domain/model/sample';
import type {Clock} from '../../services/clock';
import type {RunLibrary} from '../library/runLibrary';

const RETRY_INTERVAL_MS = 5000;

/**
 * A checkpoint costs several statements, and a single sample costs one. Between commands only the
 * calibration evidence changes, and losing its last seconds to a crash is harmless.
 */
const CHECKPOINT_INTERVAL_S = 30;

interface SampleWriterOptions {
  runId: string;
  clock: Clock;
  library: RunLibrary;
  getCheckpoint(): RunCheckpoint;
  onFailure(error: unknown): void;
  onRecovery(): void;
}

/** Writes samples as they are made, one write at a time. It keeps a sample until its write succeeds. */
export class SampleWriter {
  private unwrittenSamples: Sample[] = [];
  private isCheckpointDue = false;
  private activeWrite: Promise<void> | null = null;
  private failedAtMs: number | null = null;

  constructor(private readonly options: SampleWriterOptions) {}

  hasFault(): boolean {
    return this.failedAtMs !== null;
  }

  addSample(sample: Sample): void {
    this.unwrittenSamples.push(sample);
    this.isCheckpointDue ||= sample.t % CHECKPOINT_INTERVAL_S === 0;
  }

  requestCheckpoint(): void {
    this.isCheckpointDue = true;
  }

  /** Starts a write if one is needed, unless one failed under 5 s ago. */
  advanceClock(): void {
    if (this.activeWrite !== null || !this.isDirty()) {
      return;
    }
    if (
      this.failedAtMs === null ||
      this.options.clock.getMonotonicTimeMs() - this.failedAtMs >= RETRY_INTERVAL_MS
    ) {
      // `onFailure` receives the error.
      this.flushSamples().catch(() => {});
    }
  }

  /** Resolves once everything is stored. Rejects when a write fails. */
  async flushSamples(): Promise<void> {
    while (this.activeWrite !== null || this.isDirty()) {
      this.activeWrite ??= this.writeBatch().finally(() => (this.activeWrite = null));
      await this.activeWrite;
    }
  }

  private isDirty(): boolean {
    return this.unwrittenSamples.length > 0 || this.isCheckpointDue;
  }

  private async writeBatch(): Promise<void> {
    const {runId, clock, library, getCheckpoint, onFailure, onRecovery} = this.options;
    const samples = this.unwrittenSamples;
    const isSingleSample = samples.length === 1 && !this.isCheckpointDue;
    this.unwrittenSamples = [];
    this.isCheckpointDue = false;
    try {
      await (isSingleSample
        ? library.appendSample(runId, samples[0])
        : library.appendSamples(runId, samples, getCheckpoint()));
    } catch (error) {
      this.unwrittenSamples = samples.concat(this.unwrittenSamples);
      this.isCheckpointDue = true;
      this.failedAtMs = clock.getMonotonicTimeMs();
      onFailure(error);
      throw error;
    }
    if (this.hasFault()) {
      this.failedAtMs = null;
      onRecovery();
    }
  }
}
