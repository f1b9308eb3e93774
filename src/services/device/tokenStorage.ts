import * as SecureStore from 'expo-secure-store';
import type { SettingsStorage } from '../settingsStorage';
import type { TokenStorage } from '../tokenStorage';

const TOKEN_KEY = 'sessionToken';
const HAS_TOKEN_KEY = 'hasSessionToken';

const SECURE_STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/**
 * The iOS keychain survives a reinstall and `settingsStorage` does not, so a token counts only
 * while `settingsStorage` records that this installation stored it.
 */
export function createDeviceTokenStorage(settingsStorage: SettingsStorage): TokenStorage {
  return {
    async getToken() {
      if (await settingsStorage.getItem(HAS_TOKEN_KEY)) {
        return SecureStore.getItemAsync(TOKEN_KEY, SECURE_STORE_OPTIONS);
      }
      await SecureStore.deleteItemAsync(TOKEN_KEY, SECURE_STORE_OPTIONS);
      return null;
    },
    async setToken(token) {
      await settingsStorage.setItem(HAS_TOKEN_KEY, 'true');
      await SecureStore.setItemAsync(TOKEN_KEY, token, SECURE_STORE_OPTIONS);
    },
    async deleteToken() {
      await settingsStorage.removeItem(HAS_TOKEN_KEY);
      await SecureStore.deleteItemAsync(TOKEN_KEY, SECURE_STORE_OPTIONS);
    },
  };
}
