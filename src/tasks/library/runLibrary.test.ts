import {TEST_USER} from '../../../dev/testing/storedRuns';
import {openTestLibrary} from '../../../dev/testing/testLibrary';

test('a saved user replaces the previous one', async () => {
  const {library} = await openTestLibrary();
  await library.saveUser({...TEST_USER, units: 'mi', maxHr: null});
  expect(await library.getUser()).toEqual({...TEST_USER, units: 'mi', maxHr: null});
});

describe('devices', () => {
  const device = {
    id: 'first',
    kind: 'insoleLeft',
    bleId: 'AA',
    name: 'Left',
    firmware: null,
    batteryPct: 86,
    lastSeen: '2027-01-24T07:00:00.000Z',
  };

  test('a saved device replaces the one of its kind', async () => {
    const {library} = await openTestLibrary();
    await library.saveDevice(device);
    await library.saveDevice({...device, id: 'second'});
    expect(await library.listDevices()).toEqual([{...device, id: 'second'}]);
  });

  test('deleting one kind keeps the others', async () => {
    const {library} = await openTestLibrary();
    await library.saveDevice(device);
    await library.saveDevice({...device, kind: 'hrStrap'});
    await library.deleteDevice('hrStrap');
    expect(await library.listDevices()).toEqual([device]);
  });
});
