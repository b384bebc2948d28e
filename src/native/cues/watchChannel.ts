import notifee, {AndroidImportance} from '@notifee/react-native';
import type {CueChannel} from '../../services/cueChannel';
import type {Permissions} from '../../services/permissions';
import {ANDROID_NOTIFICATION_DEFAULTS} from '../notificationDefaults';

const NOTIFICATION_TIMEOUT_MS = 30_000;

/** Posts each cue as an ordinary notification, which the OS mirrors to a paired watch. */
export function createWatchChannel(permissions: Permissions): CueChannel {
  let notificationId: string | null = null;

  async function removeNotification(): Promise<void> {
    const previousId = notificationId;
    notificationId = null;
    if (previousId !== null) {
      // A notification that cannot be removed must not block the next cue.
      await notifee.cancelNotification(previousId).catch(() => {});
    }
  }

  return {
    isAvailable: async () => (await permissions.check('notifications')) !== 'denied',

    async deliver(cue) {
      await removeNotification();
      const channelId = await notifee.createChannel({
        id: 'watch-cues',
        name: 'Cues on your watch',
        importance: AndroidImportance.HIGH,
        vibration: true,
      });
      // Omitting `id` generates a fresh one: a watch does not vibrate for an updated notification.
      notificationId = await notifee.displayNotification({
        title: cue.title,
        body: cue.detail,
        android: {
          ...ANDROID_NOTIFICATION_DEFAULTS,
          channelId,
          timeoutAfter: NOTIFICATION_TIMEOUT_MS,
        },
        ios: {sound: 'default'},
      });
    },

    cancel: removeNotification,
  };
}
