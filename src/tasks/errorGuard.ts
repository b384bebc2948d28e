import type {CrashReporter} from '../services/platform';

/** Catches errors, so that a failing listener or service cannot end a run. */
export class ErrorGuard {
  private readonly reportedSources = new Set<string>();

  constructor(private readonly crashReporter: CrashReporter) {}

  /** Catches both a throw and a rejection of `action`. */
  runAction(source: string, action: () => unknown): void {
    try {
      const result = action();
      if (result instanceof Promise) {
        result.catch(error => this.reportError(error, source));
      }
    } catch (error) {
      this.reportError(error, source);
    }
  }

  /** Reports the first error of each `source`: a fault can repeat every second for hours. */
  reportError(error: unknown, source: string): void {
    if (!this.reportedSources.has(source)) {
      this.reportedSources.add(source);
      this.crashReporter.reportError(error, source);
    }
  }
}
