import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Services} from '../services';
import {createAppInfo} from './appInfo';
import {createBackgroundSession} from './backgroundSession';
import {createBleSensorSource} from './bluetooth/bleSensorSource';
import {createConnectivity} from './connectivity';
import {createCrashReporter} from './crashReporter';
import {antPlusChannel} from './cues/antPlusChannel';
import {createSpeechChannels} from './cues/speechChannels';
import {createVibrationChannel} from './cues/vibrationChannel';
import {createWatchChannel} from './cues/watchChannel';
import {databaseFiles} from './files/databaseFiles';
import {fileDialogs} from './files/fileDialogs';
import {temporaryFiles} from './files/temporaryFiles';
import {Gradient} from './Gradient';
import {createLocationSource} from './locationSource';
import {createPermissions} from './permissions';
import {createScreenLock} from './screenLock';
import {secureStore} from './secureStore';
import {systemClock} from './systemClock';
import {createWebSocketPushGateway} from './webSocketPushGateway';

/** Replaced with a literal by scripts/inlineBuildSettings.js. */
declare const __BUILD_SETTINGS__: {apiBaseUrl: string | null; sentryDsn: string | null};

/** Registers the background handlers too, so call it once, while the entry module loads. */
export function createNativeServices(): Services {
  const {apiBaseUrl, sentryDsn} = __BUILD_SETTINGS__;
  const crashReporter = createCrashReporter(sentryDsn);
  const appInfo = createAppInfo(apiBaseUrl);
  const permissions = createPermissions();
  return {
    appInfo,
    backgroundSession: createBackgroundSession(permissions),
    clock: systemClock,
    connectivity: createConnectivity(),
    crashReporter,
    cueChannels: {
      ...createSpeechChannels(),
      vibration: createVibrationChannel(systemClock),
      watch: createWatchChannel(permissions),
      antPlus: antPlusChannel,
    },
    databaseFiles,
    fileDialogs,
    Gradient,
    keyValueStore: createAsyncStorage('settings'),
    locationSource: createLocationSource(systemClock),
    permissions,
    pushGateway: createWebSocketPushGateway(appInfo.apiBaseUrl),
    screenLock: createScreenLock(),
    secureStore,
    sensorSource: createBleSensorSource(permissions),
    temporaryFiles,
  };
}
