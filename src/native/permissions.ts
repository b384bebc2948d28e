import {Platform} from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {PermissionName, Permissions, PermissionStatus} from '../services/permissions';

interface PermissionHandler {
  check(): Promise<PermissionStatus>;
  /** Resolves true when the permission is granted. */
  request(): Promise<boolean>;
}

/** The library's `denied` means that a prompt is still possible. */
const STATUS_BY_NATIVE_STATUS: Record<NativeStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'denied',
  unavailable: 'denied',
};

export const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS = 31;

/** A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist. */
const PRECISE_LOCATION_PURPOSE_KEY = 'OutdoorRun';

type AndroidPermission = (typeof PERMISSIONS.ANDROID)[keyof typeof PERMISSIONS.ANDROID];

function createAndroidHandler(names: AndroidPermission[]): PermissionHandler {
  const areAllGranted = (statuses: Record<string, NativeStatus>) =>
    names.every(name => statuses[name] === 'granted');
  return {
    check: async () => (areAllGranted(await checkMultiple(names)) ? 'granted' : 'requestable'),
    request: async () => areAllGranted(await requestMultiple(names)),
  };
}

const notificationHandler: PermissionHandler = {
  check: async () => STATUS_BY_NATIVE_STATUS[(await checkNotifications()).status],
  request: async () => (await requestNotifications(['alert', 'sound'])).status === 'granted',
};

// `unavailable` describes the radio (off, or absent in a simulator), which `SensorSource` reports.
const iosBluetoothHandler: PermissionHandler = {
  async check() {
    const status = await check(PERMISSIONS.IOS.BLUETOOTH);
    return status === 'unavailable' ? 'granted' : STATUS_BY_NATIVE_STATUS[status];
  },
  async request() {
    await request(PERMISSIONS.IOS.BLUETOOTH);
    return (await check(PERMISSIONS.IOS.BLUETOOTH)) !== 'blocked';
  },
};

// The accuracy functions reject unless location is granted.
const iosLocationHandler: PermissionHandler = {
  async check() {
    const status = STATUS_BY_NATIVE_STATUS[await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
    return status === 'granted' && (await checkLocationAccuracy()) !== 'full' ? 'denied' : status;
  },
  request: async () =>
    (await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === 'granted' &&
    (await requestLocationAccuracy({purposeKey: PRECISE_LOCATION_PURPOSE_KEY})) === 'full',
};

function createHandlers(): Record<PermissionName, PermissionHandler> {
  if (Platform.OS !== 'android') {
    return {
      bluetooth: iosBluetoothHandler,
      location: iosLocationHandler,
      notifications: notificationHandler,
    };
  }
  const {ANDROID} = PERMISSIONS;
  // Android 12 ignores a request for fine location that omits coarse location.
  const location = createAndroidHandler([
    ANDROID.ACCESS_FINE_LOCATION,
    ANDROID.ACCESS_COARSE_LOCATION,
  ]);
  const bluetooth =
    Platform.Version >= FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS
      ? createAndroidHandler([ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT])
      : location;
  return {bluetooth, location, notifications: notificationHandler};
}

export function createPermissions(): Permissions {
  const handlers = createHandlers();
  return {
    check: name => handlers[name].check(),
    request: async name => ((await handlers[name].request()) ? 'granted' : 'denied'),
    openSystemSettings: () => openSettings('application'),
  };
}
