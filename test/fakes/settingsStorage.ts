import type { SettingsStorage } from '../../src/services/settingsStorage';

export function createFakeSettingsStorage(): SettingsStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
