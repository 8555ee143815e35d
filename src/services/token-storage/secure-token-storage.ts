import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './token-storage';

const TOKEN_KEY = 'sessionToken';

// THIS_DEVICE_ONLY keeps the token from being restored to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createSecureTokenStorage(): TokenStorage {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY, OPTIONS),
    setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS),
    removeToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
  };
}
