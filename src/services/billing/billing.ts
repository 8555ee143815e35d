import type { Timestamp } from '@/domain/local-date';

export type EntitlementResult =
  | { status: 'owned'; purchasedAt: Timestamp }
  /** Never bought, declined or refunded. */
  | { status: 'notOwned' }
  /** Waiting for a payment or a parent's approval. The result arrives through `subscribe`. */
  | { status: 'pending' }
  | { status: 'offline' }
  /** The store failed, is missing, or does not allow purchases on this device. */
  | { status: 'unavailable' };

export type PurchaseResult = EntitlementResult | { status: 'cancelled' };

export type PriceResult =
  | { status: 'available'; localizedPrice: string }
  | { status: 'offline' }
  | { status: 'unavailable' };

/** The one-time purchase of Foxleaf Pro. A store failure is a result. No call has a timeout. */
export interface Billing {
  /** Shows no prompt. Offline, the store may still answer from the device. */
  getEntitlement(): Promise<EntitlementResult>;
  purchasePro(): Promise<PurchaseResult>;
  /** May ask the reader to sign in to the store, so call it only after a tap. */
  restore(): Promise<PurchaseResult>;
  getPrice(): Promise<PriceResult>;
  /** Reports approvals, refunds and purchases made elsewhere. Returns the unsubscribe function. */
  subscribe(listener: (result: EntitlementResult) => void): () => void;
}
