import type {LocationFix} from '../domain/model/sample';
import type {Unsubscribe} from './unsubscribe';

export type LocationFailure = 'denied' | 'unavailable';

export interface LocationListener {
  onFix(fix: LocationFix): void;
  onFailure(failure: LocationFailure): void;
}

export interface LocationSource {
  /** Delivers about one fix a second. Several watchers may be active at once. */
  watchPosition(listener: LocationListener): Unsubscribe;
}
