import {isFixUsable, MAX_FIX_AGE_MS} from '../../domain/distance/fixQuality';
import type {LocationFix} from '../../domain/model/sample';
import type {Clock} from '../../services/clock';
import type {LocationFailure, LocationSource} from '../../services/locationSource';
import type {Permissions, PermissionStatus} from '../../services/permissions';
import type {Unsubscribe} from '../../services/unsubscribe';
import type {AccountStore} from '../../store/accountStore';
import {locationChanged} from '../../store/locationSlice';
import type {ErrorGuard} from '../errorGuard';

const START_ANYWAY_DELAY_MS = 60_000;
const REFRESH_INTERVAL_MS = 1000;

interface LocationMonitorOptions {
  clock: Clock;
  errorGuard: ErrorGuard;
  locationSource: LocationSource;
  permissions: Permissions;
  store: AccountStore;
}

interface Watch {
  startMs: number;
  latestFix: {fix: LocationFix; arrivalMs: number} | null;
  failure: LocationFailure | null;
  subscriptions: Unsubscribe[];
}

/** Keeps the store's GPS state current before a run. The recorder has its own watch. */
export class LocationMonitor {
  private readonly watchers = new Set<object>();
  private watch: Watch | null = null;

  constructor(private readonly options: LocationMonitorOptions) {}

  /** Never prompts. GPS is used only while the permission is granted. */
  startWatching(): Unsubscribe {
    const watcher = {};
    this.watchers.add(watcher);
    this.options.errorGuard.runAction('permissions', () => this.checkPermission());
    return () => {
      this.watchers.delete(watcher);
      this.updateWatch();
    };
  }

  /** Call it when the app returns to the foreground: the runner may have changed the setting. */
  async checkPermission(): Promise<PermissionStatus> {
    const status = await this.options.permissions.check('location');
    // Android's check reports a refusal as `requestable`.
    const isStillDenied =
      status === 'requestable' && this.options.store.getState().location.permission === 'denied';
    return this.setPermission(isStillDenied ? 'denied' : status);
  }

  async requestPermission(): Promise<PermissionStatus> {
    return this.setPermission(await this.options.permissions.request('location'));
  }

  close(): void {
    this.watchers.clear();
    this.updateWatch();
  }

  private setPermission(permission: PermissionStatus): PermissionStatus {
    this.options.store.dispatch(locationChanged({permission}));
    this.updateWatch();
    return permission;
  }

  private updateWatch(): void {
    const {store} = this.options;
    if (this.watchers.size > 0 && store.getState().location.permission === 'granted') {
      this.watch ??= this.createWatch();
      this.publishState(this.watch);
    } else {
      this.watch?.subscriptions.forEach(unsubscribe => unsubscribe());
      this.watch = null;
      store.dispatch(
        locationChanged({status: 'idle', accuracyM: null, failure: null, canStartAnyway: false}),
      );
    }
  }

  private createWatch(): Watch {
    const {clock, locationSource} = this.options;
    const watch: Watch = {
      startMs: clock.getMonotonicTimeMs(),
      latestFix: null,
      failure: null,
      subscriptions: [],
    };
    watch.subscriptions.push(
      clock.startInterval(() => this.publishState(watch), REFRESH_INTERVAL_MS),
      locationSource.watchPosition({
        onFix: fix => {
          watch.latestFix = {fix, arrivalMs: clock.getMonotonicTimeMs()};
          watch.failure = null;
          this.publishState(watch);
        },
        onFailure: failure => {
          watch.latestFix = null;
          watch.failure = failure;
          this.publishState(watch);
        },
      }),
    );
    return watch;
  }

  private publishState({startMs, latestFix, failure}: Watch): void {
    const {clock, store} = this.options;
    // Run setup can stay mounted under Live run, and must not render during the run.
    if (store.getState().liveRun !== null) {
      return;
    }
    const nowMs = clock.getMonotonicTimeMs();
    const fix = latestFix && {
      ...latestFix.fix,
      ageMs: latestFix.fix.ageMs + nowMs - latestFix.arrivalMs,
    };
    const accuracyM = fix !== null && fix.ageMs <= MAX_FIX_AGE_MS ? fix.accM : null;
    store.dispatch(
      locationChanged({
        status: fix !== null && isFixUsable(fix) ? 'ready' : 'searching',
        accuracyM: accuracyM !== null && accuracyM > 0 ? Math.ceil(accuracyM) : null,
        failure,
        canStartAnyway: nowMs - startMs >= START_ANYWAY_DELAY_MS,
      }),
    );
  }
}
