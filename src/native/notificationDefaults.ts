import type {NotificationAndroid} from '@notifee/react-native';

/** Shows the monochrome logo, and opens the app on a tap. */
export const ANDROID_NOTIFICATION_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  pressAction: {id: 'default'},
};
