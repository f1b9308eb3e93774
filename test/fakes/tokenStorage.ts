import type { TokenStorage } from '../../src/services/tokenStorage';

export function createFakeTokenStorage(): TokenStorage {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async deleteToken() {
      storedToken = null;
    },
  };
}
