import type {
  Billing,
  EntitlementResult,
  PriceResult,
  PurchaseResult,
} from '@/services/billing/billing';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import { MemoryStorage } from './stand-ins/memory-storage';

const PURCHASED_AT_KEY = 'purchasedAt';

type ForcedOutcome = Exclude<PurchaseResult['status'], 'owned'>;

/** A store that answers on command. At first Pro is not owned, and a purchase succeeds. */
export class FakeBilling implements Billing {
  private readonly listeners = new Set<(result: EntitlementResult) => void>();
  private forcedOutcome: ForcedOutcome | null = null;
  private delayMs = 0;

  /** `storage` holds the ownership, so a persistent one keeps it across restarts. */
  constructor(private readonly storage: KeyValueStorage = new MemoryStorage()) {}

  /** Makes Pro owned, as an approved purchase does, and notifies subscribers. */
  grantPro(): void {
    this.forcedOutcome = null;
    this.recordPurchase();
    this.notifyListeners();
  }

  /** Makes Pro not owned, as a refund does, and notifies subscribers. It can be bought again. */
  refusePro(): void {
    this.forcedOutcome = null;
    this.storage.remove(PURCHASED_AT_KEY);
    this.notifyListeners();
  }

  /** Delays every later answer. With Infinity the store never answers; 0 removes the delay. */
  setResponseDelay(delayMs: number): void {
    this.delayMs = delayMs;
  }

  /** Gives `outcome` to every later call that can have it; null restores normal answers. */
  setOutcome(outcome: ForcedOutcome | null): void {
    this.forcedOutcome = outcome;
  }

  async getEntitlement(): Promise<EntitlementResult> {
    await this.waitForDelay();
    return this.readEntitlement();
  }

  async purchasePro(): Promise<PurchaseResult> {
    await this.waitForDelay();
    if (this.forcedOutcome !== null) return { status: this.forcedOutcome };
    this.recordPurchase();
    return this.readEntitlement();
  }

  async restore(): Promise<PurchaseResult> {
    await this.waitForDelay();
    return this.forcedOutcome === null ? this.readEntitlement() : { status: this.forcedOutcome };
  }

  async getPrice(): Promise<PriceResult> {
    await this.waitForDelay();
    const status = this.forcedOutcome;
    if (status === 'offline' || status === 'unavailable') return { status };
    return { status: 'available', localizedPrice: '$14.99' };
  }

  subscribe(listener: (result: EntitlementResult) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private readEntitlement(): EntitlementResult {
    const status = this.forcedOutcome;
    if (status !== null && status !== 'cancelled') return { status };
    const purchasedAt = this.storage.getString(PURCHASED_AT_KEY);
    return purchasedAt === undefined ? { status: 'notOwned' } : { status: 'owned', purchasedAt };
  }

  private recordPurchase(): void {
    this.storage.set(PURCHASED_AT_KEY, new Date().toISOString());
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener(this.readEntitlement()));
  }

  private waitForDelay(): Promise<void> {
    return new Promise((resolve) => {
      if (this.delayMs === 0) resolve();
      else if (Number.isFinite(this.delayMs)) setTimeout(resolve, this.delayMs);
    });
  }
}
