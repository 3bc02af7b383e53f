import * as Keychain from 'react-native-keychain';

import type { TokenStorage } from '@app/services';

const SESSION_ITEM = { service: 'mn.avdar.app.session' };

export const tokenStorage: TokenStorage = {
  async read() {
    const credentials = await Keychain.getGenericPassword(SESSION_ITEM);
    return credentials ? credentials.password : null;
  },
  async write(value) {
    await Keychain.setGenericPassword('session', value, {
      ...SESSION_ITEM,
      // iOS: a backup does not carry the session to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: reading shows no biometric prompt.
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clear() {
    await Keychain.resetGenericPassword(SESSION_ITEM);
  },
};
