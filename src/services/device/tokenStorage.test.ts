import { createFakeSettingsStorage } from '../../../test/fakes/settingsStorage';
import { createDeviceTokenStorage } from './tokenStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

let settingsStorage;

beforeEach(async () => {
  settingsStorage = createFakeSettingsStorage();
  await createDeviceTokenStorage(settingsStorage).setToken('secret');
});

it('returns the token after a relaunch', async () => {
  expect(await createDeviceTokenStorage(settingsStorage).getToken()).toBe('secret');
});

it('deletes the token from the keychain', async () => {
  await createDeviceTokenStorage(settingsStorage).deleteToken();

  expect(mockKeychain.size).toBe(0);
});

it('discards a token that survived a reinstall', async () => {
  const tokenStorage = createDeviceTokenStorage(createFakeSettingsStorage());

  expect(await tokenStorage.getToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});
