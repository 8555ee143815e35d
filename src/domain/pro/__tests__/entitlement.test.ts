import { addDays } from 'date-fns/addDays';

import { NOW } from '@test/builders/change-context';

import { applyVerification, FREE_ENTITLEMENT, getProState } from '../entitlement';

const CONFIRMATION = { status: 'confirmed', purchasedAt: NOW.toISOString() } as const;
const ACTIVE_ENTITLEMENT = applyVerification(FREE_ENTITLEMENT, CONFIRMATION, NOW);

it('stays free after a refusal when Pro was never bought', () => {
  const entitlement = applyVerification(FREE_ENTITLEMENT, { status: 'refused' }, NOW);

  expect(getProState(entitlement, NOW)).toBe('free');
});

it('is active when the last check succeeded', () => {
  expect(getProState(ACTIVE_ENTITLEMENT, NOW)).toBe('active');
});

it.each([
  ['refused', 30, 'gracePeriod'],
  ['refused', 31, 'expired'],
  ['noResponse', 30, 'gracePeriod'],
  ['noResponse', 31, 'expired'],
] as const)('after %s, %d days from lastVerified, is %s', (status, dayCount, expectedState) => {
  const entitlement = applyVerification(ACTIVE_ENTITLEMENT, { status }, addDays(NOW, dayCount));

  expect(getProState(entitlement, addDays(NOW, dayCount))).toBe(expectedState);
});

it('is active again once a check succeeds after expiry', () => {
  const expiredEntitlement = applyVerification(ACTIVE_ENTITLEMENT, { status: 'refused' }, NOW);

  const entitlement = applyVerification(expiredEntitlement, CONFIRMATION, addDays(NOW, 90));

  expect(getProState(entitlement, addDays(NOW, 90))).toBe('active');
});
