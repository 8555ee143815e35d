import type { TokenStorage } from '@/services/token-storage/token-storage';

export class FakeTokenStorage implements TokenStorage {
  token: string | null = null;

  async getToken() {
    return this.token;
  }

  async setToken(token: string) {
    this.token = token;
  }

  async removeToken() {
    this.token = null;
  }
}
