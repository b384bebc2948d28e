import {encodeHeartRate} from '../../../dev/recording/encodeFrames';
import {SIMULATED_DEVICES} from '../../../dev/standIns/fakeSensorSource';
import {TestPhone} from '../../../dev/testing/testPhone';

let phone: TestPhone;

const getLeftInsole = () => phone.getState().devices.byKind.insoleLeft;

describe('with no paired device', () => {
  beforeEach(async () => {
    phone = await TestPhone.create();
    await phone.openAccount();
  });

  test('Bluetooth is not touched', async () => {
    phone.account.devices.reconnectNow();
    await phone.advanceSeconds(10);
    expect(phone.standIns.sensorSource.hasBeenAccessed).toBe(false);
  });

  test('a scan lists the devices in range', async () => {
    const kinds = new Set();
    phone.standIns.sensorSource.setInRange('hrStrap', false);
    phone.account.devices.startScan({
      onAdvertisement: ({kind}) => kinds.add(kind),
      onFailure: jest.fn(),
    });
    await phone.advanceSeconds(1);
    expect([...kinds]).toEqual(['insoleLeft', 'insoleRight']);
  });

  test('a scan makes the Bluetooth state known', async () => {
    phone.account.devices.startScan({onAdvertisement: jest.fn(), onFailure: jest.fn()});
    await phone.advanceSeconds(1);

    expect(phone.getState().devices.bluetoothState).toBe('on');
  });

  test('a paired device is restored and connected at the next launch', async () => {
    await phone.account.devices.pairDevice(SIMULATED_DEVICES.insoleLeft);
    await phone.relaunch();
    expect(getLeftInsole()).toMatchObject({
      link: 'connected',
      device: {firmware: '2.4.1', batteryPct: 86},
    });
  });

  test('a failed connection rejects and pairs nothing', async () => {
    phone.standIns.sensorSource.failingKinds.add('insoleLeft');
    await expect(phone.account.devices.pairDevice(SIMULATED_DEVICES.insoleLeft)).rejects.toThrow(
      'failed',
    );
    expect(getLeftInsole().device).toBeNull();
  });

  test('a second tap replaces the pairing in progress', async () => {
    const {devices} = phone.account;
    const outcomes = await Promise.allSettled([
      devices.pairDevice(SIMULATED_DEVICES.insoleLeft),
      devices.pairDevice(SIMULATED_DEVICES.insoleLeft),
    ]);
    expect(outcomes.map(outcome => outcome.status)).toEqual(['rejected', 'fulfilled']);
    expect(phone.standIns.sensorSource.isConnected('insoleLeft')).toBe(true);
  });
});

describe('with paired devices', () => {
  beforeEach(async () => {
    phone = await TestPhone.createPaired();
    await phone.advanceSeconds(10);
    phone.standIns.sensorSource.attemptCounts.insoleLeft = 0;
  });

  test('in a run, a lost link is retried at once, then every 5 s', async () => {
    await phone.startRun();
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    await phone.advanceSeconds(14.9);
    expect(phone.standIns.sensorSource.attemptCounts.insoleLeft).toBe(3);
  });

  test('outside a run, a lost link is not retried in the background', async () => {
    phone.standIns.clock.areTimersFrozen = true;
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    await phone.advanceSeconds(60);
    expect(phone.standIns.sensorSource.attemptCounts.insoleLeft).toBe(0);
  });

  test('no attempt starts while another is pending', async () => {
    phone.standIns.sensorSource.connectDelayMs = 60_000;
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    phone.account.devices.reconnectNow();
    await phone.advanceSeconds(59);
    expect(phone.standIns.sensorSource.attemptCounts.insoleLeft).toBe(1);
  });

  test('failing retries do not change the store', async () => {
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    const state = phone.getState();
    await phone.advanceSeconds(30);
    expect(phone.getState()).toBe(state);
  });

  test('no attempt is made while Bluetooth is off, and one follows as soon as it is on', async () => {
    phone.standIns.sensorSource.setBluetoothState('off');
    await phone.advanceSeconds(30);
    expect(phone.standIns.sensorSource.attemptCounts.insoleLeft).toBe(0);
    phone.standIns.sensorSource.setBluetoothState('on');
    await phone.advanceSeconds(0);
    expect(getLeftInsole().link).toBe('connected');
  });

  test('last seen is the time at which the link dropped', async () => {
    phone.standIns.sensorSource.setInRange('insoleLeft', false);
    await phone.advanceSeconds(30);
    const records = await phone.account.library.listDevices();
    expect(records.find(record => record.kind === 'insoleLeft')?.lastSeen).toBe(
      '2027-01-24T07:00:10.000Z',
    );
  });

  test('the battery level follows the frames', async () => {
    phone.startRunner({leftBatteryPct: 41});
    await phone.advanceSeconds(2);
    expect(getLeftInsole().device?.batteryPct).toBe(41);
  });

  test('a failed replacement keeps the paired device, which reconnects', async () => {
    const otherInsole = {...SIMULATED_DEVICES.insoleLeft, bleId: 'unreachable'};
    await expect(phone.account.devices.pairDevice(otherInsole)).rejects.toThrow('failed');
    await phone.advanceSeconds(1);
    expect(getLeftInsole()).toMatchObject({
      link: 'connected',
      device: {bleId: SIMULATED_DEVICES.insoleLeft.bleId},
    });
  });

  test('a forgotten device is disconnected, and stays unpaired after a relaunch', async () => {
    await phone.account.devices.forgetDevice('insoleLeft');
    await phone.advanceSeconds(10);
    expect(phone.standIns.sensorSource.isConnected('insoleLeft')).toBe(false);
    await phone.relaunch();
    expect(getLeftInsole().device).toBeNull();
  });

  test('the heart rate outside a run expires', async () => {
    phone.standIns.sensorSource.emitNotification('hrStrap', encodeHeartRate(72));
    expect(phone.getState().devices.heartRateBpm).toBe(72);
    await phone.advanceSeconds(5);
    expect(phone.getState().devices.heartRateBpm).toBeNull();
  });
});
