import type { TokenStorage } from '../../src/services/tokenStorage';

const TOKEN_KEY = 'sessionToken';

export function createBrowserTokenStorage(): TokenStorage {
  return {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  };
}
