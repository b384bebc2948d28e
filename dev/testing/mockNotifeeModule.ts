import {NativeModules, Platform} from 'react-native';

/**
 * Replaces Notifee's Android module. Its JavaScript stays real, and validates every notification.
 * Call it before requiring Notifee, which reads the platform and the module on import.
 */
export function mockNotifeeModule(): Record<string, jest.Mock> {
  const methods = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
  };
  Object.assign(Platform, {OS: 'android'});
  Object.assign(NativeModules, {NotifeeApiModule: {ANDROID_API_LEVEL: 34, ...methods}});
  return methods;
}
