import type {Units} from '../../domain/model/profile';
import {formatDistanceWithUnit, formatDuration} from '../../domain/units/format';
import type {BackgroundSession, BackgroundStatus} from '../../services/backgroundSession';
import type {ScreenLock} from '../../services/platform';
import type {AccountState} from '../../store/accountStore';
import type {LiveRun} from '../../store/liveRunSlice';
import type {ErrorGuard} from '../errorGuard';

interface BackgroundPublisherOptions {
  backgroundSession: BackgroundSession;
  errorGuard: ErrorGuard;
  screenLock: ScreenLock;
}

function createStatus({type, state, sample}: LiveRun, units: Units): BackgroundStatus {
  return {
    runType: type,
    isPaused: state === 'paused',
    text: `${formatDuration(sample?.t ?? 0)} · ${formatDistanceWithUnit(sample?.distanceM ?? 0, units, 2)}`,
  };
}

/** Mirrors the live run to the background session and the screen lock. */
export class BackgroundPublisher {
  private latestRun: LiveRun | null = null;
  private latestStatus: BackgroundStatus | null = null;
  private isSending = false;
  private isKeptAwake = false;

  constructor(private readonly options: BackgroundPublisherOptions) {}

  publishState({liveRun, settings, user}: AccountState): void {
    const {errorGuard, screenLock} = this.options;
    // A recovered run uses no sensor until it is resumed.
    const run = liveRun?.isRecovered ? null : liveRun;
    const isKeptAwake = run !== null && settings.isScreenKeptOn;
    if (isKeptAwake !== this.isKeptAwake) {
      this.isKeptAwake = isKeptAwake;
      errorGuard.runAction('screenLock', () => screenLock.setKeepAwake(isKeptAwake));
    }
    if (run !== this.latestRun) {
      this.latestRun = run;
      this.latestStatus = run && user && createStatus(run, user.units);
      if (!this.isSending) {
        this.sendLatestStatus();
      }
    }
  }

  /** One call at a time, so that a late `show` cannot restart a stopped session. Never rejects. */
  private async sendLatestStatus(): Promise<void> {
    const {backgroundSession, errorGuard} = this.options;
    this.isSending = true;
    let status: BackgroundStatus | null;
    do {
      status = this.latestStatus;
      try {
        await (status ? backgroundSession.show(status) : backgroundSession.stop());
      } catch (error) {
        errorGuard.reportError(error, 'backgroundSession');
      }
    } while (status !== this.latestStatus);
    this.isSending = false;
  }
}
