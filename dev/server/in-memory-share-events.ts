import type { ShareEvent, ShareEventListener, ShareEvents } from '@/lib/api/share-events';

interface Subscription {
  code: string;
  listener: ShareEventListener;
}

export class InMemoryShareEvents implements ShareEvents {
  private readonly subscriptions = new Set<Subscription>();
  private isConnected = true;

  constructor(private readonly hasShare: (code: string) => boolean) {}

  readonly subscribe = (code: string, listener: ShareEventListener): (() => void) => {
    const subscription = { code, listener };
    this.subscriptions.add(subscription);
    this.connectSubscription(subscription);
    return () => {
      this.subscriptions.delete(subscription);
    };
  };

  emitEvent(code: string, event: ShareEvent): void {
    for (const subscription of this.subscriptions) {
      if (subscription.code === code) this.deliverEvent(subscription, event);
    }
  }

  /** As on a socket, events emitted while disconnected are lost. */
  setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    for (const subscription of this.subscriptions) this.connectSubscription(subscription);
  }

  private connectSubscription(subscription: Subscription): void {
    this.deliverEvent(subscription, this.hasShare(subscription.code) ? 'connected' : 'revoked');
  }

  private deliverEvent(subscription: Subscription, event: ShareEvent): void {
    if (!this.isConnected) return;
    // A promise is asynchronous like a socket, and is unaffected by fake timers.
    void Promise.resolve().then(() => {
      if (!this.subscriptions.has(subscription)) return;
      if (event === 'revoked') this.subscriptions.delete(subscription);
      subscription.listener(event);
    });
  }
}
