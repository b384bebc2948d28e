import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {SecureStore} from '../services/storage';

const SERVICE = 'app.instep.session';

/** Android rejects an empty username. */
const USERNAME = 'session';

export const secureStore: SecureStore = {
  async read() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async write(value) {
    // Readable with the screen locked, without a biometric prompt, and absent from backups.
    const result = await setGenericPassword(USERNAME, value, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword returned false for service ${SERVICE}`);
    }
  },

  async clear() {
    await resetGenericPassword({service: SERVICE});
  },
};
