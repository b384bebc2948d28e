import {AppState, Platform} from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type {LocationFix} from '../domain/model/sample';
import type {Clock} from '../services/clock';
import type {LocationListener, LocationSource} from '../services/locationSource';

const WATCH_OPTIONS: GeoWatchOptions = {
  accuracy: {android: 'high', ios: 'best'},
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  showsBackgroundLocationIndicator: true,
  // GPS alone suffices when the runner declines Android's network-based location.
  forceRequestLocation: true,
};

/** An unknown accuracy or speed is negative on iOS and 0 on Android. */
function parsePosition({coords, timestamp}: GeoPosition, wallTimeMs: number): LocationFix {
  const {accuracy, speed} = coords;
  const isSpeedKnown = speed !== null && (Platform.OS === 'ios' ? speed >= 0 : speed > 0);
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accM: accuracy > 0 ? accuracy : null,
    speedMps: isSpeedKnown ? speed : null,
    ageMs: Math.max(0, wallTimeMs - timestamp),
  };
}

/**
 * All listeners share one native watch. A watch that fails to start stays inactive, so a failed one
 * is restarted when a listener is added and when the app returns from the system settings.
 */
export function createLocationSource(clock: Clock): LocationSource {
  const listeners = new Set<LocationListener>();
  let watchId: number | null = null;
  let hasFailed = false;

  function handlePosition(position: GeoPosition): void {
    hasFailed = false;
    const fix = parsePosition(position, clock.getWallTimeMs());
    [...listeners].forEach(listener => listener.onFix(fix));
  }

  function handleError({code}: GeoError): void {
    hasFailed = true;
    const failure = code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable';
    [...listeners].forEach(listener => listener.onFailure(failure));
  }

  function stopWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
    }
    watchId = null;
    hasFailed = false;
  }

  function restartWatch(options: Pick<GeoWatchOptions, 'showLocationDialog'>): void {
    stopWatch();
    watchId = Geolocation.watchPosition(handlePosition, handleError, {
      ...WATCH_OPTIONS,
      ...options,
    });
  }

  // Android's `focus` also fires after the quick settings panel closes; `change` does not.
  AppState.addEventListener(Platform.OS === 'android' ? 'focus' : 'change', () => {
    if (hasFailed && AppState.currentState === 'active') {
      // Dismissing the dialog fires this event too, so showing it again would loop.
      restartWatch({showLocationDialog: false});
    }
  });

  return {
    watchPosition(listener) {
      listeners.add(listener);
      if (watchId === null || hasFailed) {
        restartWatch({showLocationDialog: true});
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          stopWatch();
        }
      };
    },
  };
}
