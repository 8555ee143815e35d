import type { LookupFailure } from './hooks/use-isbn-lookup';

export const LOOKUP_FAILURE_TITLES: Record<LookupFailure['kind'], string> = {
  missing: 'Not in the catalogue',
  offline: "You're offline",
  unreachable: 'Search is unreachable',
};
