import type { TokenStorage } from '../../src/services/tokenStorage';

export function createFakeTokenStorage(initialToken: string | null = null): TokenStorage {
  let storedToken = initialToken;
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
