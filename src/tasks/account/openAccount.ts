import {v4 as createUuid, v5 as createNameUuid} from 'uuid';
import type {Profile, User} from '../../domain/model/profile';
import type {Services} from '../../services';
import {readTimestamp} from '../../services/clock';
import {createAccountStore, type AccountStore} from '../../store/accountStore';
import {settingsChanged, type Settings} from '../../store/settingsSlice';
import {userSaved} from '../../store/userSlice';
import {CueDispatcher} from '../cues/cueDispatcher';
import {createScreenChannel} from '../cues/screenChannel';
import {DeviceManager} from '../devices/deviceManager';
import {ErrorGuard} from '../errorGuard';
import {openRunLibrary, type RunLibrary} from '../library/runLibrary';
import {LocationMonitor} from '../location/locationMonitor';
import {RunRecorder} from '../recorder/runRecorder';
import {PhotoCache} from './photoCache';
import {SettingsStorage} from './settingsStorage';

export type AccountServices = Pick<
  Services,
  | 'backgroundSession'
  | 'clock'
  | 'crashReporter'
  | 'cueChannels'
  | 'databaseFiles'
  | 'keyValueStore'
  | 'locationSource'
  | 'permissions'
  | 'screenLock'
  | 'sensorSource'
  | 'temporaryFiles'
>;

export interface AccountIdentity {
  email: string;
  authSubject: string;
}

/** One runner's local data, and the tasks that work on it. */
export interface Account {
  email: string;
  library: RunLibrary;
  store: AccountStore;
  devices: DeviceManager;
  location: LocationMonitor;
  recorder: RunRecorder;
  cues: CueDispatcher;
  photoCache: PhotoCache;
  /** The store changes once the profile is stored. */
  saveProfile(profile: Profile): Promise<void>;
  /** The store changes at once. Rejects when the settings could not be stored. */
  updateSettings(patch: Partial<Settings>): Promise<void>;
  /** Keeps all data, an unfinished run included. Idempotent. */
  close(): Promise<void>;
  /** Closes the account, then removes its file, settings and temporary files. Repeatable after a rejection. */
  deleteAllData(): Promise<void>;
}

/** Changing this value would detach every installed account from its file. */
const ACCOUNT_KEY_NAMESPACE = 'b7c1f0de-52a4-4f6b-9d0e-3a8e6c41f7a9';

/** A hash of `email`, so that it is safe in a file name and error messages do not contain the address. */
function getAccountKey(email: string): string {
  return createNameUuid(email.trim().toLowerCase(), ACCOUNT_KEY_NAMESPACE);
}

export function getDatabaseFileName(email: string): string {
  return `account-${getAccountKey(email)}.sqlite`;
}

/** Rejects when the account's data cannot be read, and leaves that data untouched. */
export async function openAccount(
  services: AccountServices,
  identity: AccountIdentity,
): Promise<Account> {
  const {clock, databaseFiles, temporaryFiles} = services;
  const fileName = getDatabaseFileName(identity.email);
  const library = await openRunLibrary({databaseFiles, fileName, clock, temporaryFiles});
  try {
    return await loadAccount(services, identity, library);
  } catch (error) {
    await library.close();
    throw error;
  }
}

async function loadUser(
  library: RunLibrary,
  authSubject: string,
  errorGuard: ErrorGuard,
): Promise<User | null> {
  const storedUser = await library.getUser();
  if (storedUser === null || storedUser.authSubject === authSubject) {
    return storedUser;
  }
  const user = {...storedUser, authSubject};
  // A full disk must not hide the runs; the next launch tries again.
  await library.saveUser(user).catch(error => errorGuard.reportError(error, 'saveUser'));
  return user;
}

async function loadAccount(
  services: AccountServices,
  {email, authSubject}: AccountIdentity,
  library: RunLibrary,
): Promise<Account> {
  const {clock, crashReporter} = services;
  const errorGuard = new ErrorGuard(crashReporter);
  const settingsStorage = new SettingsStorage(services.keyValueStore, getAccountKey(email));
  const [user, settings, pairedDevices] = await Promise.all([
    loadUser(library, authSubject, errorGuard),
    settingsStorage.loadSettings(),
    library.listDevices(),
  ]);
  const store = createAccountStore({user, settings}, error =>
    errorGuard.reportError(error, 'store'),
  );
  const cues = new CueDispatcher({
    channels: {...services.cueChannels, screen: createScreenChannel(store.dispatch)},
    clock,
    crashReporter,
    getSettings: () => store.getState().settings.cues,
  });
  const dependencies = {...services, errorGuard, library, store};
  const devices = new DeviceManager(dependencies);
  const location = new LocationMonitor(dependencies);
  const recorder = new RunRecorder({...dependencies, cues, devices});
  await recorder.recoverRun();
  errorGuard.runAction('sensorSource', () => devices.connectPairedDevices(pairedDevices));

  const newUserId = createUuid();
  let closing: Promise<void> | null = null;

  async function saveProfile(profile: Profile): Promise<void> {
    const {heightCm, weightKg, birthYear, maxHr, units} = profile;
    const {id = newUserId, createdAt = readTimestamp(clock)} = store.getState().user ?? {};
    const savedUser = {id, authSubject, createdAt, heightCm, weightKg, birthYear, maxHr, units};
    await library.saveUser(savedUser);
    store.dispatch(userSaved(savedUser));
  }

  async function updateSettings(patch: Partial<Settings>): Promise<void> {
    // A late write would recreate settings that `deleteAllData` removed.
    if (closing === null) {
      store.dispatch(settingsChanged(patch));
      await settingsStorage.saveSettings(store.getState().settings);
    }
  }

  async function releaseResources(): Promise<void> {
    await recorder.close();
    cues.cancelAll();
    location.close();
    await devices.close();
    await library.close();
  }

  const close = (): Promise<void> => (closing ??= releaseResources());

  async function deleteAllData(): Promise<void> {
    await close();
    await services.databaseFiles.remove(getDatabaseFileName(email));
    await settingsStorage.removeAll();
    await services.temporaryFiles.removeAll();
  }

  return {
    email,
    library,
    store,
    devices,
    location,
    recorder,
    cues,
    photoCache: new PhotoCache(services.keyValueStore, settingsStorage.keyPrefix),
    saveProfile,
    updateSettings,
    close,
    deleteAllData,
  };
}
