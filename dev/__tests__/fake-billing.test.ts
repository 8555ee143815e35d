import { FakeBilling } from '../fake-billing';
import { MemoryStorage } from '../stand-ins/memory-storage';

it('persists a purchase across a restart', async () => {
  const storage = new MemoryStorage();

  await new FakeBilling(storage).purchasePro();

  expect(await new FakeBilling(storage).getEntitlement()).toMatchObject({ status: 'owned' });
});

it('notifies subscribers of a refund', () => {
  const billing = new FakeBilling();
  const listener = jest.fn();
  billing.grantPro();
  billing.subscribe(listener);

  billing.refusePro();

  expect(listener).toHaveBeenCalledWith({ status: 'notOwned' });
});

it('does not record a cancelled purchase', async () => {
  const billing = new FakeBilling();
  billing.setOutcome('cancelled');

  await billing.purchasePro();

  expect(await billing.getEntitlement()).toEqual({ status: 'notOwned' });
});

it('never answers with an infinite delay', async () => {
  jest.useFakeTimers();
  const billing = new FakeBilling();
  const onResult = jest.fn();
  billing.setResponseDelay(Infinity);

  billing.getEntitlement().then(onResult);
  await jest.runAllTimersAsync();

  expect(onResult).not.toHaveBeenCalled();
});
