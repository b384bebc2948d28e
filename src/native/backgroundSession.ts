import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {AppState, Platform} from 'react-native';
import type {RunType} from '../domain/model/run';
import type {
  BackgroundAction,
  BackgroundSession,
  BackgroundStatus,
} from '../services/backgroundSession';
import type {Permissions} from '../services/permissions';
import {ListenerSet} from '../tasks/listenerSet';
import {SerialQueue} from '../tasks/serialQueue';
import {ANDROID_NOTIFICATION_DEFAULTS} from './notificationDefaults';
import WakeLock from './specs/NativeWakeLock';

const NOTIFICATION_ID = 'run';
const CHANNEL_ID = 'run';

interface ForegroundService {
  types: AndroidForegroundServiceType[];
  /** The headless task. Android runs JavaScript timers in the background while it is pending. */
  task: Promise<void>;
  finishTask(): void;
}

function createService(types: AndroidForegroundServiceType[]): ForegroundService {
  let finishTask = () => {};
  const task = new Promise<void>(resolve => {
    finishTask = resolve;
  });
  return {types, task, finishTask};
}

/** Android 14 kills the process for a service type whose permission is not granted. */
async function getPermittedServiceTypes(
  permissions: Permissions,
  runType: RunType,
): Promise<AndroidForegroundServiceType[]> {
  const types = [];
  if ((await permissions.check('bluetooth')) === 'granted' || Number(Platform.Version) < 34) {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE);
  }
  if (runType === 'outdoor' && (await permissions.check('location')) === 'granted') {
    types.push(AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION);
  }
  return types;
}

function createNotification(
  {isPaused, text}: BackgroundStatus,
  {types}: ForegroundService,
): Notification {
  const action: BackgroundAction = isPaused ? 'resume' : 'pause';
  return {
    id: NOTIFICATION_ID,
    title: isPaused ? 'Run paused' : 'Recording your run',
    body: text,
    android: {
      ...ANDROID_NOTIFICATION_DEFAULTS,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      // An update that omits the types selects every type in the manifest.
      foregroundServiceTypes: types,
      actions: [{title: isPaused ? 'Resume' : 'Pause', pressAction: {id: action}}],
      autoCancel: false,
      localOnly: true,
      ongoing: true,
      onlyAlertOnce: true,
      visibility: AndroidVisibility.PUBLIC,
    },
  };
}

/**
 * Registers Notifee's handlers, so it must run while the entry module loads. On iOS the background
 * modes in Info.plist keep the run alive, and `show` does nothing.
 */
export function createBackgroundSession(permissions: Permissions): BackgroundSession {
  const actionListeners = new ListenerSet<[BackgroundAction]>();
  let service: ForegroundService | null = null;
  // Orders the operations, so that an update in progress cannot restart a stopped service.
  const queue = new SerialQueue();

  async function handleEvent({type, detail}: Event): Promise<void> {
    const actionId = detail.pressAction?.id;
    if (type === EventType.ACTION_PRESS && (actionId === 'pause' || actionId === 'resume')) {
      actionListeners.emit(actionId);
    }
  }

  function releaseService(): void {
    service?.finishTask();
    service = null;
    WakeLock?.release();
  }

  async function startService(status: BackgroundStatus): Promise<void> {
    const types = await getPermittedServiceTypes(permissions, status.runType);
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: 'Run in progress',
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    });
    // Android refuses a start from the background. A later `show` tries again.
    if (types.length === 0 || AppState.currentState !== 'active') {
      return;
    }
    service = createService(types);
    try {
      await notifee.displayNotification(createNotification(status, service));
    } catch (error) {
      releaseService();
      throw error;
    }
  }

  async function showStatus(status: BackgroundStatus): Promise<void> {
    if (service === null) {
      await startService(status);
    } else {
      await notifee.displayNotification(createNotification(status, service));
    }
    // With every sensor silent, only the wake lock lets reconnection continue. A pause can last
    // for hours, so it lets the CPU sleep.
    if (service !== null && !status.isPaused) {
      WakeLock?.acquire();
    } else {
      WakeLock?.release();
    }
  }

  async function stopService(): Promise<void> {
    if (service !== null) {
      await notifee.stopForegroundService().finally(releaseService);
    }
  }

  notifee.registerForegroundService(() => service?.task ?? Promise.resolve());
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    async show(status) {
      if (Platform.OS === 'android') {
        await queue.enqueueOperation(() => showStatus(status));
      }
    },
    stop: () => queue.enqueueOperation(stopService),
    onAction: listener => actionListeners.add(listener),
    isBatteryOptimized: () => notifee.isBatteryOptimizationEnabled(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
