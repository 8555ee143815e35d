import type { BadgeCode } from '@/constants/badges';
import { applyClippings, type KindleBookChoices } from '@/domain/kindle/apply-clippings';
import type { Clipping } from '@/domain/kindle/parse-clippings';
import { planKindleImport } from '@/domain/kindle/plan-kindle-import';

import { awardBadges } from './badge-actions';
import type { LibraryStore } from '../library-store';
import { writeBooks } from '../library-writes';

/** Returns the badges earned. After a failed write, calling it again adds only what is missing. */
export function importKindleClippings(
  store: LibraryStore,
  clippings: readonly Clipping[],
  choices: KindleBookChoices,
): BadgeCode[] {
  const context = store.createChangeContext();
  const { additions } = planKindleImport(clippings, store.getState().books);
  writeBooks(
    store,
    additions.map((addition) => applyClippings(addition, choices, context)),
  );
  return awardBadges(store);
}
