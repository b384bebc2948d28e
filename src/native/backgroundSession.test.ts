import {AppState, Platform} from 'react-native';
import {flushPromises} from '../../dev/testing/flushPromises';
import {mockNotifeeModule} from '../../dev/testing/mockNotifeeModule';
import WakeLock from './specs/NativeWakeLock';

jest.mock('./specs/NativeWakeLock', () => ({acquire: jest.fn(), release: jest.fn()}));

const nativeModule = mockNotifeeModule();
const {default: notifee, EventType} = require('@notifee/react-native');
const {createBackgroundSession} = require('./backgroundSession');

const CONNECTED_DEVICE = 16;
const LOCATION = 8;
const STATUS = {runType: 'outdoor', isPaused: false, text: '23:31 · 4.26 km'};
const getNotifications = () => nativeModule.displayNotification.mock.calls.flat();

let statuses;
let session;

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  jest.spyOn(notifee, 'registerForegroundService');
  jest.spyOn(notifee, 'onBackgroundEvent');
  Platform.OS = 'android';
  AppState.currentState = 'active';
  statuses = {bluetooth: 'granted', location: 'granted'};
  session = createBackgroundSession({check: async name => statuses[name]});
});

test.each([
  ['indoor', {}, [CONNECTED_DEVICE]],
  ['outdoor', {}, [CONNECTED_DEVICE, LOCATION]],
  ['outdoor', {location: 'requestable'}, [CONNECTED_DEVICE]],
  ['outdoor', {bluetooth: 'requestable'}, [LOCATION]],
])('an %s run with permissions %j has service types %j', async (runType, overrides, expected) => {
  Object.assign(statuses, overrides);
  await session.show({...STATUS, runType});
  expect(getNotifications()[0].android.foregroundServiceTypes).toEqual(expected);
});

test('no service starts when no type is permitted', async () => {
  statuses = {};
  await session.show(STATUS);
  expect(getNotifications()).toEqual([]);
});

test('an update from the background keeps the id and the types', async () => {
  await session.show(STATUS);
  AppState.currentState = 'background';
  await session.show({...STATUS, text: '23:32 · 4.27 km'});
  const [first, second] = getNotifications();
  expect(second).toEqual({...first, body: '23:32 · 4.27 km'});
});

test('the start is deferred until the app is visible', async () => {
  AppState.currentState = 'background';
  await session.show(STATUS);
  expect(getNotifications()).toHaveLength(0);
  AppState.currentState = 'active';
  await session.show(STATUS);
  expect(getNotifications()).toHaveLength(1);
});

test.each([
  [false, 'pause'],
  [true, 'resume'],
])('with isPaused %s, the button emits %s from the background', async (isPaused, expected) => {
  const listener = jest.fn();
  session.onAction(listener);
  await session.show({...STATUS, isPaused});
  const [{pressAction}] = getNotifications()[0].android.actions;
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.ACTION_PRESS,
    detail: {pressAction},
  });
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('an event without a press action is ignored', async () => {
  const listener = jest.fn();
  session.onAction(listener);
  await notifee.onBackgroundEvent.mock.lastCall[0]({type: EventType.DELIVERED, detail: {}});
  expect(listener).not.toHaveBeenCalled();
});

test('the headless task is pending until stop', async () => {
  const onFinished = jest.fn();
  await session.show(STATUS);
  notifee.registerForegroundService.mock.lastCall[0]().then(onFinished);
  await flushPromises();
  expect(onFinished).not.toHaveBeenCalled();
  await session.stop();
  expect(onFinished).toHaveBeenCalled();
});

test('concurrent stop calls wait for the start, and stop the service once', async () => {
  await Promise.all([session.show(STATUS), session.stop(), session.stop()]);
  expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('a failed start rejects and leaves no service to stop', async () => {
  nativeModule.displayNotification.mockRejectedValueOnce(new Error('start not allowed'));
  await expect(session.show(STATUS)).rejects.toThrow('start not allowed');
  await session.stop();
  expect(nativeModule.stopForegroundService).not.toHaveBeenCalled();
});

test.each([
  ['a pause', () => session.show({...STATUS, isPaused: true})],
  ['stop', () => session.stop()],
])('the wake lock is held until %s', async (_name, endRecording) => {
  await session.show(STATUS);
  expect(WakeLock.acquire).toHaveBeenCalled();
  expect(WakeLock.release).not.toHaveBeenCalled();
  await endRecording();
  expect(WakeLock.release).toHaveBeenCalled();
});

test('iOS posts no notification', async () => {
  Platform.OS = 'ios';
  await session.show(STATUS);
  expect(getNotifications()).toEqual([]);
});
