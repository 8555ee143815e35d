import { randomBytes } from 'node:crypto';

/** The tests of a run share one database, so each needs an account of its own. */
export function createUniqueEmail() {
  return `reader-${randomBytes(4).toString('hex')}@example.com`;
}
