import type {LocationFix} from '../../src/domain/model/sample';
import type {
  LocationFailure,
  LocationListener,
  LocationSource,
} from '../../src/services/locationSource';
import type {Unsubscribe} from '../../src/services/unsubscribe';

export class FakeLocationSource implements LocationSource {
  private failure: LocationFailure | null = null;
  private readonly listeners = new Set<LocationListener>();

  watchPosition(listener: LocationListener): Unsubscribe {
    this.listeners.add(listener);
    Promise.resolve().then(() => this.reportFailure(listener));
    return () => void this.listeners.delete(listener);
  }

  isWatched(): boolean {
    return this.listeners.size > 0;
  }

  emitFix(fix: LocationFix): void {
    if (this.failure === null) {
      [...this.listeners].forEach(listener => listener.onFix(fix));
    }
  }

  /** Fails current and new watches until `failure` is null. */
  setFailure(failure: LocationFailure | null): void {
    this.failure = failure;
    [...this.listeners].forEach(listener => this.reportFailure(listener));
  }

  private reportFailure(listener: LocationListener): void {
    if (this.failure !== null && this.listeners.has(listener)) {
      listener.onFailure(this.failure);
    }
  }
}
