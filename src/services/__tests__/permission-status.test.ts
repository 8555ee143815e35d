import { toPermissionStatus } from '../permission-status';

it.each([
  ['undetermined', true, 'undetermined'],
  ['granted', false, 'granted'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
] as const)('maps %s with canAskAgain %s to %s', (status, canAskAgain, expected) => {
  expect(toPermissionStatus({ status, canAskAgain })).toBe(expected);
});
