import {Platform} from 'react-native';
import * as library from 'react-native-permissions';
import {createPermissions} from './permissions';

jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {
      ACCESS_FINE_LOCATION: 'fine',
      ACCESS_COARSE_LOCATION: 'coarse',
      BLUETOOTH_SCAN: 'scan',
      BLUETOOTH_CONNECT: 'connect',
    },
    IOS: {BLUETOOTH: 'bluetooth', LOCATION_WHEN_IN_USE: 'location'},
  },
  check: jest.fn(),
  checkLocationAccuracy: jest.fn(),
  checkMultiple: jest.fn(),
  checkNotifications: jest.fn(),
  request: jest.fn(),
  requestLocationAccuracy: jest.fn(),
  requestMultiple: jest.fn(),
  requestNotifications: jest.fn(),
}));

function createPermissionsOn(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  return createPermissions();
}

beforeEach(() => jest.clearAllMocks());

describe('Android', () => {
  test.each([
    [30, ['fine', 'coarse']],
    [31, ['scan', 'connect']],
  ])('Bluetooth on API level %d requests %j', async (apiLevel, expectedNames) => {
    library.requestMultiple.mockResolvedValue({});
    await createPermissionsOn('android', apiLevel).request('bluetooth');
    expect(library.requestMultiple).toHaveBeenCalledWith(expectedNames);
  });

  test.each([
    [{fine: 'granted', coarse: 'granted'}, 'granted'],
    [{fine: 'denied', coarse: 'granted'}, 'denied'],
    [{fine: 'blocked', coarse: 'blocked'}, 'denied'],
  ])('a location request answered with %j is %s', async (statuses, expectedStatus) => {
    library.requestMultiple.mockResolvedValue(statuses);
    expect(await createPermissionsOn('android', 34).request('location')).toBe(expectedStatus);
  });

  test('a permission that is not granted checks as requestable', async () => {
    library.checkMultiple.mockResolvedValue({scan: 'granted', connect: 'denied'});
    expect(await createPermissionsOn('android', 34).check('bluetooth')).toBe('requestable');
  });
});

describe('iOS', () => {
  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'denied'],
    ['unavailable', 'granted'],
  ])('Bluetooth status %s checks as %s', async (status, expectedStatus) => {
    library.check.mockResolvedValue(status);
    expect(await createPermissionsOn('ios').check('bluetooth')).toBe(expectedStatus);
  });

  test.each([
    ['granted', 'granted'],
    ['blocked', 'denied'],
  ])('with the radio off and authorization %s, a request is %s', async (status, expected) => {
    library.request.mockResolvedValue('unavailable');
    library.check.mockResolvedValue(status);
    expect(await createPermissionsOn('ios').request('bluetooth')).toBe(expected);
  });

  test.each([
    ['full', 'granted'],
    ['reduced', 'denied'],
  ])('location with %s accuracy checks as %s', async (accuracy, expectedStatus) => {
    library.check.mockResolvedValue('granted');
    library.checkLocationAccuracy.mockResolvedValue(accuracy);
    expect(await createPermissionsOn('ios').check('location')).toBe(expectedStatus);
  });

  test('a location request that stays approximate is denied', async () => {
    library.request.mockResolvedValue('granted');
    library.requestLocationAccuracy.mockResolvedValue('reduced');
    expect(await createPermissionsOn('ios').request('location')).toBe('denied');
  });

  test('a blocked location request skips the accuracy request, which would reject', async () => {
    library.request.mockResolvedValue('blocked');
    library.requestLocationAccuracy.mockRejectedValue(
      new Error('cannot_request_location_accuracy'),
    );
    expect(await createPermissionsOn('ios').request('location')).toBe('denied');
  });
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
])('a notification request answered with %s is %s', async (status, expectedStatus) => {
  library.requestNotifications.mockResolvedValue({status, settings: {}});
  expect(await createPermissionsOn('ios').request('notifications')).toBe(expectedStatus);
});
