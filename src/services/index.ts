import type {CueChannelName} from '../domain/model/cue';
import type {BackgroundSession} from './backgroundSession';
import type {Clock} from './clock';
import type {CueChannel} from './cueChannel';
import type {FileDialogs, TemporaryFiles} from './files';
import type {LocationSource} from './locationSource';
import type {Permissions} from './permissions';
import type {AppInfo, Connectivity, CrashReporter, GradientComponent, ScreenLock} from './platform';
import type {PushGateway} from './pushGateway';
import type {SensorSource} from './sensorSource';
import type {DatabaseFiles, KeyValueStore, SecureStore} from './storage';

/** Everything that the app needs from the phone. An entry point supplies it. */
export interface Services {
  appInfo: AppInfo;
  backgroundSession: BackgroundSession;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  /** The screen channel needs no hardware, so the app supplies it. */
  cueChannels: Record<Exclude<CueChannelName, 'screen'>, CueChannel>;
  databaseFiles: DatabaseFiles;
  fileDialogs: FileDialogs;
  Gradient: GradientComponent;
  keyValueStore: KeyValueStore;
  locationSource: LocationSource;
  permissions: Permissions;
  pushGateway: PushGateway;
  screenLock: ScreenLock;
  secureStore: SecureStore;
  sensorSource: SensorSource;
  temporaryFiles: TemporaryFiles;
}
