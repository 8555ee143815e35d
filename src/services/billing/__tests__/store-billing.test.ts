import { createCodedError } from '@test/fakes/create-coded-error';
import { FakeNetwork } from '@test/fakes/fake-network';

import { createStoreBilling } from '../store-billing';

const OWNED = { status: 'owned', purchasedAt: '2026-10-09T13:00:00.000Z' };
const PURCHASE = { state: 'purchased', purchasedAtMs: Date.parse(OWNED.purchasedAt) };
const UNACKNOWLEDGED_PURCHASE = { ...PURCHASE, unacknowledgedToken: 'token-1' };

function setUpBilling() {
  const subscription = { remove: jest.fn() };
  const store = {
    getPrice: jest.fn().mockResolvedValue('14,99 €'),
    getPurchase: jest.fn().mockResolvedValue(PURCHASE),
    purchaseProduct: jest.fn().mockResolvedValue(PURCHASE),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue(subscription),
  };
  const network = new FakeNetwork();
  const emitChange = () => store.addListener.mock.lastCall[1]();
  return { store, network, subscription, emitChange, billing: createStoreBilling(store, network) };
}

describe('getEntitlement', () => {
  it.each([
    [PURCHASE, OWNED],
    [{ state: 'pending' }, { status: 'pending' }],
    [{ state: 'none' }, { status: 'notOwned' }],
  ])('maps the purchase %j', async (purchase, expected) => {
    const { store, billing } = setUpBilling();
    store.getPurchase.mockResolvedValue(purchase);

    expect(await billing.getEntitlement()).toEqual(expected);
  });

  it("uses the store's cached purchase while offline", async () => {
    const { network, billing } = setUpBilling();
    network.setOnline(false);

    expect(await billing.getEntitlement()).toEqual(OWNED);
  });

  it('does not treat an empty answer without a connection as a refusal', async () => {
    const { store, network, billing } = setUpBilling();
    store.getPurchase.mockResolvedValue({ state: 'none' });
    network.setOnline(false);

    expect(await billing.getEntitlement()).toEqual({ status: 'offline' });
  });

  it.each([
    [true, 'unavailable'],
    [false, 'offline'],
  ])('reports a store failure with isOnline %s as %s', async (isOnline, status) => {
    const { store, network, billing } = setUpBilling();
    store.getPurchase.mockRejectedValue(createCodedError('ERR_STORE_UNAVAILABLE'));
    network.setOnline(isOnline);

    expect(await billing.getEntitlement()).toEqual({ status });
  });
});

describe('purchasePro', () => {
  it('reports a completed purchase as owned', async () => {
    expect(await setUpBilling().billing.purchasePro()).toEqual(OWNED);
  });

  it('does not grant a pending purchase', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue({ state: 'pending' });

    expect(await billing.purchasePro()).toEqual({ status: 'pending' });
  });

  it.each([
    ['ERR_STORE_CANCELLED', 'cancelled'],
    ['ERR_STORE_OFFLINE', 'offline'],
    ['ERR_STORE_UNAVAILABLE', 'unavailable'],
  ])('maps %s to %s', async (code, status) => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockRejectedValue(createCodedError(code));

    expect(await billing.purchasePro()).toEqual({ status });
  });
});

describe('acknowledgement', () => {
  it.each(['purchasePro', 'getEntitlement', 'restore'] as const)(
    'is sent by %s',
    async (method) => {
      const { store, billing } = setUpBilling();
      store.purchaseProduct.mockResolvedValue(UNACKNOWLEDGED_PURCHASE);
      store.getPurchase.mockResolvedValue(UNACKNOWLEDGED_PURCHASE);

      await billing[method]();

      expect(store.acknowledgePurchase).toHaveBeenCalledWith('token-1');
    },
  );

  it('is skipped for an acknowledged purchase', async () => {
    const { store, billing } = setUpBilling();

    await billing.getEntitlement();

    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it('leaves the purchase owned when it fails', async () => {
    const { store, billing } = setUpBilling();
    store.purchaseProduct.mockResolvedValue(UNACKNOWLEDGED_PURCHASE);
    store.acknowledgePurchase.mockRejectedValue(createCodedError('ERR_STORE_OFFLINE'));

    expect(await billing.purchasePro()).toEqual(OWNED);
  });
});

describe('restore', () => {
  it('finds a purchase that appears after syncPurchases', async () => {
    const { store, billing } = setUpBilling();
    store.getPurchase.mockResolvedValue({ state: 'none' });
    store.syncPurchases.mockImplementation(async () =>
      store.getPurchase.mockResolvedValue(PURCHASE),
    );

    expect(await billing.restore()).toEqual(OWNED);
  });

  it('works on a store without syncPurchases', async () => {
    const { store, network } = setUpBilling();
    const billing = createStoreBilling({ ...store, syncPurchases: undefined }, network);

    expect(await billing.restore()).toEqual(OWNED);
  });

  it('reports a dismissed sign-in as cancelled', async () => {
    const { store, billing } = setUpBilling();
    store.syncPurchases.mockRejectedValue(createCodedError('ERR_STORE_CANCELLED'));

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });

  it('reports a cancellation without a connection as offline', async () => {
    const { store, network, billing } = setUpBilling();
    store.syncPurchases.mockRejectedValue(createCodedError('ERR_STORE_CANCELLED'));
    network.setOnline(false);

    expect(await billing.restore()).toEqual({ status: 'offline' });
  });

  it('reports an empty cache without a connection as offline', async () => {
    const { store, network, billing } = setUpBilling();
    store.getPurchase.mockResolvedValue({ state: 'none' });
    network.setOnline(false);

    expect(await billing.restore()).toEqual({ status: 'offline' });
  });
});

describe('getPrice', () => {
  it("returns the store's formatted price", async () => {
    const { billing } = setUpBilling();

    expect(await billing.getPrice()).toEqual({ status: 'available', localizedPrice: '14,99 €' });
  });

  it('reports a network error as offline', async () => {
    const { store, billing } = setUpBilling();
    store.getPrice.mockRejectedValue(createCodedError('ERR_STORE_OFFLINE'));

    expect(await billing.getPrice()).toEqual({ status: 'offline' });
  });
});

describe('subscribe', () => {
  it.each([
    ['an approval', PURCHASE, OWNED],
    ['a refund', { state: 'none' }, { status: 'notOwned' }],
  ])('reports %s', async (_name, purchase, expected) => {
    const { store, emitChange, billing } = setUpBilling();
    const update = new Promise((resolve) => billing.subscribe(resolve));
    store.getPurchase.mockResolvedValue(purchase);

    emitChange();

    expect(await update).toEqual(expected);
  });

  it('removes the native listener on unsubscribe', () => {
    const { subscription, billing } = setUpBilling();
    const unsubscribe = billing.subscribe(jest.fn());

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalled();
  });
});
