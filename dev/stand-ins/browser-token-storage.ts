import type { TokenStorage } from '@/services/token-storage/token-storage';

const TOKEN_KEY = 'sessionToken';

export function createBrowserTokenStorage(): TokenStorage {
  return {
    getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
    setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
    removeToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
  };
}
