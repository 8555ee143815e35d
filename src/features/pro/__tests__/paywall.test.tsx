import { act, screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/local-date';
import { advanceTime, refundPro, suspendApp } from '@test/device-events';
import { renderApp } from '@test/render-app';
import { pressButton, selectTab } from '@test/user-actions';

async function openPaywall(options = {}) {
  const app = await renderApp(options);
  await selectTab('Profile');
  await pressButton('Foxleaf Pro');
  return app;
}

describe('purchase', () => {
  it("unlocks Pro at the store's localised price", async () => {
    const { readLibrary } = await openPaywall();

    await pressButton('Unlock Pro for $14.99');

    expect(await screen.findByText('Pro is yours')).toBeOnTheScreen();
    expect(readLibrary().entitlement.pro).toBe(true);
  });

  it.each([
    ['cancelled', "You weren't charged."],
    ['pending', 'Waiting for approval'],
    ['offline', "You're offline"],
    ['unavailable', "The store isn't available"],
    ['notOwned', "The purchase didn't go through"],
  ] as const)('explains the outcome %s and stays free', async (outcome, expectedText) => {
    const { services, readLibrary } = await openPaywall();
    services.billing.setOutcome(outcome);

    await pressButton(/^Unlock Pro/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(readLibrary().entitlement.pro).toBe(false);
  });

  it('unlocks Pro when the store approves a pending purchase', async () => {
    const { services } = await openPaywall();
    services.billing.setOutcome('pending');
    await pressButton(/^Unlock Pro/);

    await act(async () => services.billing.grantPro());

    expect(screen.getByText('Pro is yours')).toBeOnTheScreen();
  });

  it('unlocks Pro when the disk is full', async () => {
    const { services } = await openPaywall();
    services.storage.failAfterWrites(0);

    await pressButton(/^Unlock Pro/);

    expect(await screen.findByText('Pro is yours')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('unlocks a purchase that was made on another phone', async () => {
    const { services } = await openPaywall();
    await services.billing.purchasePro();

    await pressButton('Restore purchase');

    expect(await screen.findByText('Pro is yours')).toBeOnTheScreen();
  });

  it('reports that the store account has no purchase', async () => {
    await openPaywall();

    await pressButton('Restore purchase');

    expect(await screen.findByText('No purchase found')).toBeOnTheScreen();
  });
});

describe('grace period', () => {
  it('names a refusal as the reason', async () => {
    const { services } = await openPaywall({ isPro: true });

    await refundPro(services);

    expect(screen.getByText(/The store no longer lists it/)).toBeOnTheScreen();
  });

  it('begins when a check times out', async () => {
    const { services } = await openPaywall({ isPro: true });
    services.billing.setResponseDelay(Infinity);

    await suspendApp(MS_PER_DAY);
    await advanceTime(10_000);

    expect(screen.getByText(/The store didn't answer/)).toBeOnTheScreen();
  });

  it('ends when Retry confirms the purchase', async () => {
    const { services } = await openPaywall({ isPro: true });
    services.billing.setOutcome('unavailable');
    await suspendApp(MS_PER_DAY);
    services.billing.setOutcome(null);

    await pressButton('Retry');

    expect(await screen.findByText('Pro is yours')).toBeOnTheScreen();
  });

  it('expires after 31 days without confirmation', async () => {
    const { services } = await openPaywall({ isPro: true });
    services.billing.setOutcome('unavailable');

    await suspendApp(31 * MS_PER_DAY);

    expect(screen.getByText("Pro hasn't been confirmed for over 30 days")).toBeOnTheScreen();
  });
});
