import type {InitSqlJsStatic} from 'sql.js';
import {version} from '../../package.json';
import {createWebSocketPushGateway} from '../../src/native/webSocketPushGateway';
import type {Services} from '../../src/services';
import type {PushGateway} from '../../src/services/pushGateway';
import {createStandIns, type StandIns} from '../standIns/createStandIns';
import {VirtualClock} from '../standIns/virtualClock';
import {fetchBackendConfig} from './backendConfig';
import {createBrowserFileDialogs} from './browser/fileDialogs';
import {failRequestsWhile} from './browser/offlineRequests';
import {PersistentDatabases} from './browser/persistentDatabases';
import {SvgGradient} from './browser/SvgGradient';
import type {Launch} from './launch';
import {Simulator} from './simulator/simulator';

/** Defined by the script that the loader adds. */
declare const initSqlJs: InitSqlJsStatic;

export interface PreviewServices {
  services: Services;
  standIns: StandIns;
  simulator: Simulator;
  databases: PersistentDatabases;
}

/** Test messages always arrive, also in a scenario, which has no token to register. */
function combinePushGateways(serverGateway: PushGateway, testGateway: PushGateway): PushGateway {
  testGateway.register('test');
  return {
    register: token => serverGateway.register(token),
    onMessage(listener) {
      const subscriptions = [serverGateway.onMessage(listener), testGateway.onMessage(listener)];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

export async function createPreviewServices(launch: Launch): Promise<PreviewServices> {
  const {scope, settings, wallTimeMs} = launch;
  const [{apiBaseUrl}, sqlJs] = await Promise.all([
    fetchBackendConfig(),
    initSqlJs({locateFile: fileName => `/vendor/${fileName}`}),
  ]);
  const utcOffsetMinutes = -new Date(wallTimeMs).getTimezoneOffset();
  const standIns = createStandIns(new VirtualClock({wallTimeMs, utcOffsetMinutes}));
  const simulator = new Simulator(standIns, settings);
  failRequestsWhile(() => !simulator.getSettings().isOnline);
  const databases = new PersistentDatabases(sqlJs, scope);
  const services: Services = {
    ...standIns,
    appInfo: {version, apiBaseUrl},
    crashReporter: {reportError: (error, source) => console.error(`[${source}]`, error)},
    databaseFiles: databases,
    fileDialogs: createBrowserFileDialogs(databases.memoryStorage),
    Gradient: SvgGradient,
    keyValueStore: scope.keyValueStore,
    permissions: simulator.permissions,
    pushGateway: combinePushGateways(createWebSocketPushGateway(apiBaseUrl), standIns.pushGateway),
    secureStore: scope.secureStore,
    temporaryFiles: databases.memoryStorage.temporaryFiles,
  };
  return {services, standIns, simulator, databases};
}
