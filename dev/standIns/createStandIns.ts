import {FakeBackgroundSession} from './fakeBackgroundSession';
import {createFakeCueChannels, CueLog} from './fakeCueChannels';
import {FakeLocationSource} from './fakeLocationSource';
import {FakePermissions} from './fakePermissions';
import {FakeConnectivity, FakeCrashReporter, FakePushGateway, FakeScreenLock} from './fakePlatform';
import {FakeSensorSource} from './fakeSensorSource';
import {MemoryKeyValueStore, MemorySecureStore} from './memoryStores';
import type {VirtualClock} from './virtualClock';

/** The `Services` that need no file system or view, with their controls. */
export interface StandIns {
  backgroundSession: FakeBackgroundSession;
  clock: VirtualClock;
  connectivity: FakeConnectivity;
  crashReporter: FakeCrashReporter;
  cueChannels: ReturnType<typeof createFakeCueChannels>;
  cueLog: CueLog;
  keyValueStore: MemoryKeyValueStore;
  locationSource: FakeLocationSource;
  permissions: FakePermissions;
  pushGateway: FakePushGateway;
  screenLock: FakeScreenLock;
  secureStore: MemorySecureStore;
  sensorSource: FakeSensorSource;
}

export function createStandIns(clock: VirtualClock): StandIns {
  const cueLog = new CueLog();
  return {
    backgroundSession: new FakeBackgroundSession(),
    clock,
    connectivity: new FakeConnectivity(),
    crashReporter: new FakeCrashReporter(),
    cueChannels: createFakeCueChannels(clock, cueLog),
    cueLog,
    keyValueStore: new MemoryKeyValueStore(),
    locationSource: new FakeLocationSource(),
    permissions: new FakePermissions(),
    pushGateway: new FakePushGateway(),
    screenLock: new FakeScreenLock(),
    secureStore: new MemorySecureStore(),
    sensorSource: new FakeSensorSource(clock),
  };
}
