import type { Network } from '@/services/network/network';

export class FakeNetwork implements Network {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isConnected = true;

  isOnline = () => this.isConnected;

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** After rendering, call it inside `act`. */
  setOnline(isOnline: boolean) {
    this.isConnected = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
