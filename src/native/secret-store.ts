import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretStore } from '@/services/storage';

export const secretStore: SecretStore = {
  async getSecret(name) {
    const item = await getGenericPassword({ service: name });
    return item ? item.password : null;
  },
  async setSecret(name, value) {
    const result = await setGenericPassword(name, value, {
      service: name,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item "${name}".`);
    }
  },
  async deleteSecret(name) {
    await resetGenericPassword({ service: name });
  },
};
