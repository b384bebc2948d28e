import {AppState, DeviceEventEmitter, NativeModules, Platform} from 'react-native';

const nativeModule = {
  addListener: () => {},
  removeListeners: () => {},
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
};
NativeModules.RNFusedLocation = nativeModule;
const {createLocationSource} = require('./locationSource');

let source;
let unsubscribers;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  AppState.currentState = 'active';
  source = createLocationSource({getWallTimeMs: () => 10_000});
  unsubscribers = [];
});

afterEach(() => unsubscribers.forEach(unsubscribe => unsubscribe()));

function watchPosition() {
  const listener = {onFix: jest.fn(), onFailure: jest.fn()};
  unsubscribers.push(source.watchPosition(listener));
  return listener;
}

function emitPosition(coords, timestamp = 9700) {
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: {latitude: 51, longitude: 4, accuracy: 5, speed: 3, ...coords},
    timestamp,
  });
}

const emitError = code => DeviceEventEmitter.emit('geolocationError', {code, message: ''});
const emitAppFocus = () => AppState.addEventListener.mock.lastCall[1]();

test('requests unfiltered, high-accuracy fixes every second', () => {
  watchPosition();
  expect(nativeModule.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 1000,
    }),
  );
});

test('a position becomes a fix with its age', () => {
  const {onFix} = watchPosition();
  emitPosition({});
  expect(onFix.mock.calls).toEqual([[{lat: 51, lon: 4, accM: 5, speedMps: 3, ageMs: 300}]]);
});

test('a timestamp in the future yields ageMs 0', () => {
  const {onFix} = watchPosition();
  emitPosition({}, 10_500);
  expect(onFix.mock.lastCall[0].ageMs).toBe(0);
});

test.each([
  ['android', {accuracy: 0, speed: 0}, {accM: null, speedMps: null}],
  ['ios', {accuracy: -1, speed: -1}, {accM: null, speedMps: null}],
  ['ios', {speed: null}, {speedMps: null}],
  ['ios', {speed: 0}, {speedMps: 0}],
])('on %s, coordinates %j yield %j', (os, coords, expectedFields) => {
  jest.replaceProperty(Platform, 'OS', os);
  const {onFix} = watchPosition();
  emitPosition(coords);
  expect(onFix.mock.lastCall[0]).toMatchObject(expectedFields);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
  [4, 'unavailable'],
  [5, 'unavailable'],
  [-1, 'unavailable'],
])('error code %d is reported as %s', (code, expectedFailure) => {
  const {onFailure} = watchPosition();
  emitError(code);
  expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
});

test('the native watch runs until the last listener unsubscribes', () => {
  watchPosition();
  watchPosition();
  unsubscribers[0]();
  expect(nativeModule.stopObserving).not.toHaveBeenCalled();
  unsubscribers[1]();
  expect(nativeModule.stopObserving).toHaveBeenCalledTimes(1);
});

test('a listener added after a denial restarts the watch for both listeners', () => {
  const {onFix} = watchPosition();
  emitError(1);
  watchPosition();
  emitPosition({});
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(2);
  expect(onFix).toHaveBeenCalledTimes(1);
});

test('regaining focus restarts a failed watch without the system dialog', () => {
  watchPosition();
  emitError(2);
  emitAppFocus();
  expect(nativeModule.startObserving.mock.lastCall[0].showLocationDialog).toBe(false);
});

test('regaining focus does not restart a watch that has recovered', () => {
  watchPosition();
  emitError(2);
  emitPosition({});
  emitAppFocus();
  expect(nativeModule.startObserving).toHaveBeenCalledTimes(1);
});
