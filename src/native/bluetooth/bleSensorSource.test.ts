import {fromByteArray} from 'base64-js';
import {AppState, DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {flushPromises} from '../../../dev/testing/flushPromises';
import {HEART_RATE_SERVICE_UUID} from '../../domain/sensors/heartRate';
import {INSOLE_SERVICE_UUIDS} from '../../domain/sensors/insoleProtocol';
import {BATTERY_LEVEL, FIRMWARE_REVISION} from './gattProfiles';

jest.mock('react-native-permissions', () => ({}));

// The library's JavaScript is real. Only its native module is a mock.
const nativeModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: () => {},
  removeListeners: () => {},
  createClient: jest.fn(),
  state: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  isDeviceConnected: jest.fn(),
  connectToDevice: jest.fn(),
  cancelDeviceConnection: jest.fn(),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(),
  servicesForDevice: jest.fn(),
  monitorCharacteristicForDevice: jest.fn(),
  readCharacteristicForDevice: jest.fn(),
  cancelTransaction: jest.fn(),
};
NativeModules.BlePlx = nativeModule;
const {BleManager} = require('react-native-ble-plx');
const {createBleSensorSource} = require('./bleSensorSource');

const ADDRESS = {bleId: 'AA:01', kind: 'insoleLeft'};
const encodeBytes = bytes => fromByteArray(Uint8Array.from(bytes));
const encodeError = errorCode => JSON.stringify({errorCode});
const createPendingPromise = () => new Promise(() => {});

let permissions;
let source;

beforeEach(() => {
  DeviceEventEmitter.removeAllListeners();
  Object.values(nativeModule)
    .filter(jest.isMockFunction)
    .forEach(method => method.mockReset().mockResolvedValue(undefined));
  nativeModule.state.mockResolvedValue('PoweredOn');
  nativeModule.monitorCharacteristicForDevice.mockImplementation(createPendingPromise);
  nativeModule.readCharacteristicForDevice.mockRejectedValue(new Error(encodeError(302)));
  BleManager.sharedInstance = null;
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
  jest
    .spyOn(AppState, 'addEventListener')
    .mockClear()
    .mockReturnValue({remove: () => {}});
  permissions = {check: jest.fn().mockResolvedValue('granted')};
  source = createBleSensorSource(permissions);
});

test('the manager is not constructed before the first use', () => {
  expect(nativeModule.createClient).not.toHaveBeenCalled();
});

test.each([
  ['PoweredOn', 'on'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'unauthorized'],
  ['Unsupported', 'unsupported'],
  ['Resetting', 'unknown'],
])('native state %s is reported as %s', async (nativeState, expectedState) => {
  nativeModule.state.mockResolvedValue(nativeState);
  const listener = jest.fn();
  source.watchState(listener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[expectedState]]);
});

describe('watchState on Android without the Bluetooth permission', () => {
  async function watchState() {
    permissions.check.mockResolvedValue('requestable');
    const listener = jest.fn();
    source.watchState(listener);
    await flushPromises();
    return listener;
  }

  test('reports unauthorized although the radio is on', async () => {
    expect((await watchState()).mock.calls).toEqual([['unauthorized']]);
  });

  test('reports the radio state once after the permission is granted', async () => {
    const listener = await watchState();
    permissions.check.mockResolvedValue('granted');
    const [[, handleAppStateChange]] = AppState.addEventListener.mock.calls;
    handleAppStateChange('background');
    handleAppStateChange('active');
    await flushPromises();
    expect(listener.mock.calls).toEqual([['unauthorized'], ['on']]);
  });

  test('reports the radio state on API level 30, which connects without it', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);
    expect((await watchState()).mock.calls).toEqual([['on']]);
  });
});

describe('startScan', () => {
  async function startScan() {
    const listener = {onAdvertisement: jest.fn(), onFailure: jest.fn()};
    const stopScan = source.startScan(listener);
    await flushPromises();
    return {...listener, stopScan};
  }
  const emitDevice = device => DeviceEventEmitter.emit('ScanEvent', [null, {id: 'A', ...device}]);

  test('waits for the radio to leave the unknown state', async () => {
    nativeModule.state.mockResolvedValue('Unknown');
    await startScan();
    expect(nativeModule.startDeviceScan).not.toHaveBeenCalled();
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOn');
    expect(nativeModule.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  test('reads the foot and the battery level from an insole advertisement', async () => {
    const {onAdvertisement} = await startScan();
    const uuid = INSOLE_SERVICE_UUIDS.right;
    emitDevice({name: 'R', serviceUUIDs: [uuid], serviceData: {[uuid]: encodeBytes([86])}});
    expect(onAdvertisement.mock.calls).toEqual([
      [{bleId: 'A', kind: 'insoleRight', name: 'R', batteryPct: 86}],
    ]);
  });

  test('a null name and null service data yield null fields', async () => {
    const {onAdvertisement} = await startScan();
    emitDevice({name: null, serviceUUIDs: [HEART_RATE_SERVICE_UUID], serviceData: null});
    expect(onAdvertisement.mock.calls).toEqual([
      [{bleId: 'A', kind: 'hrStrap', name: null, batteryPct: null}],
    ]);
  });

  test('ignores a device with null service UUIDs', async () => {
    const {onAdvertisement} = await startScan();
    emitDevice({serviceUUIDs: null});
    expect(onAdvertisement).not.toHaveBeenCalled();
  });

  test.each([
    [101, 'unauthorized'],
    [102, 'bluetoothOff'],
    [600, 'failed'],
    [601, 'locationOff'],
  ])('error code %d ends the scan as %s', async (errorCode, expectedFailure) => {
    const {onFailure} = await startScan();
    DeviceEventEmitter.emit('ScanEvent', [encodeError(errorCode), null]);
    expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
    expect(nativeModule.stopDeviceScan).toHaveBeenCalledTimes(1);
  });

  test('switching the radio off ends the scan', async () => {
    const {onFailure} = await startScan();
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');
    expect(onFailure.mock.calls).toEqual([['bluetoothOff']]);
  });

  test('a second scan replaces the first, whose unsubscription then has no effect', async () => {
    const first = await startScan();
    const second = await startScan();
    first.stopScan();
    emitDevice({serviceUUIDs: [HEART_RATE_SERVICE_UUID]});
    expect(first.onAdvertisement).not.toHaveBeenCalled();
    expect(second.onAdvertisement).toHaveBeenCalledTimes(1);
  });
});

describe('connect', () => {
  let listener;
  beforeEach(() => {
    listener = {onNotification: jest.fn(), onDisconnect: jest.fn()};
  });
  const connect = (isReconnection = false) => source.connect(ADDRESS, listener, {isReconnection});
  const emitDisconnection = () =>
    DeviceEventEmitter.emit('DisconnectionEvent', [null, {id: 'AA:01'}]);
  function emitMonitorEvent(error, characteristic) {
    const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];
    DeviceEventEmitter.emit('ReadEvent', [error, characteristic, transactionId]);
  }

  test('reads the firmware revision and the battery level', async () => {
    const values = {
      [FIRMWARE_REVISION.characteristicUuid]: encodeBytes(Buffer.from('1.4.2\0')),
      [BATTERY_LEVEL.characteristicUuid]: encodeBytes([55]),
    };
    nativeModule.readCharacteristicForDevice.mockImplementation(async (_id, _service, uuid) => ({
      value: values[uuid],
    }));
    expect(await connect()).toEqual({firmware: '1.4.2', batteryPct: 55});
  });

  test('a device without the optional services connects with null details', async () => {
    expect(await connect()).toEqual({firmware: null, batteryPct: null});
  });

  test.each([
    ['android', true, {timeout: 5000}],
    ['ios', false, {timeout: 5000}],
    ['ios', true, {}],
  ])('on %s with isReconnection %s the options are %j', async (os, isReconnection, expected) => {
    jest.replaceProperty(Platform, 'OS', os);
    await connect(isReconnection);
    expect(nativeModule.connectToDevice).toHaveBeenCalledWith('AA:01', expected);
  });

  test('delivers decoded notifications and skips null values', async () => {
    await connect();
    emitMonitorEvent(null, {value: null});
    emitMonitorEvent(null, {value: encodeBytes([1, 2])});
    expect(listener.onNotification.mock.calls).toEqual([[Uint8Array.of(1, 2)]]);
  });

  test('rejects when the radio is off', async () => {
    nativeModule.state.mockResolvedValue('PoweredOff');
    await expect(connect()).rejects.toThrow('received "off"');
  });

  test.each([2, 3, 200, 203, 204])(
    'error code %d rejects without onDisconnect',
    async errorCode => {
      nativeModule.connectToDevice.mockRejectedValue(new Error(encodeError(errorCode)));
      await expect(connect()).rejects.toMatchObject({errorCode});
      emitDisconnection();
      expect(listener.onDisconnect).not.toHaveBeenCalled();
    },
  );

  test.each([302, 404])('monitor error code %d rejects and releases the device', async code => {
    nativeModule.monitorCharacteristicForDevice.mockRejectedValue(new Error(encodeError(code)));
    await expect(connect()).rejects.toThrow('closed before it was established');
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalled();
  });

  test('a monitor error and a disconnection event report one link loss', async () => {
    await connect();
    emitMonitorEvent(encodeError(201), null);
    emitDisconnection();
    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('switching the radio off reports a link loss', async () => {
    await connect();
    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');
    expect(listener.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('the events that follow disconnect are not a link loss', async () => {
    await connect();
    await source.disconnect('AA:01');
    emitMonitorEvent(encodeError(2), null);
    emitDisconnection();
    expect(listener.onDisconnect).not.toHaveBeenCalled();
  });

  test('disconnect resolves when the device is not connected', async () => {
    await connect();
    nativeModule.cancelDeviceConnection.mockRejectedValue(new Error(encodeError(205)));
    await expect(source.disconnect('AA:01')).resolves.toBeUndefined();
  });

  test('the late rejection of a cancelled attempt leaves a newer link connected', async () => {
    let rejectAttempt;
    nativeModule.connectToDevice.mockReturnValueOnce(
      new Promise((_resolve, reject) => (rejectAttempt = reject)),
    );
    const cancelledAttempt = connect();
    await flushPromises();
    await source.disconnect('AA:01');
    await connect();
    rejectAttempt(new Error(encodeError(2)));
    await expect(cancelledAttempt).rejects.toMatchObject({errorCode: 2});
    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });
});
