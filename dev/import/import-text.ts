import { analyzeTable } from '@/domain/import/analyze-table';
import type { ImportChoices } from '@/domain/import/import-choices';
import { ImportError } from '@/domain/import/import-error';
import { readTable } from '@/domain/import/read-table';
import { importInSteps, type ImportResult } from '@/store/actions/import-actions';
import { createLibraryStore, type LibraryStore } from '@/store/library-store';

import { createUuidGenerator } from '../create-id-generator';
import { MemoryStorage } from '../stand-ins/memory-storage';

export function createEmptyStore(): LibraryStore {
  return createLibraryStore(new MemoryStorage(), createUuidGenerator());
}

/** Runs the Import screen's steps without pausing. It throws where the screen would have to ask. */
export function importText(
  store: LibraryStore,
  text: string,
  choiceOverrides: Partial<ImportChoices> = {},
): ImportResult {
  const table = readTable(text);
  if (table.mapping.title === undefined) throw new ImportError('noTitleColumn');
  const { ambiguousDate, defaultChoices, tags } = analyzeTable(table);
  const choices = { ...defaultChoices, ...choiceOverrides };
  if (ambiguousDate !== null && choices.dateOrder === null) {
    throw new Error(
      `Ambiguous date order in "${ambiguousDate}": set date-order to day-first or month-first`,
    );
  }

  const steps = importInSteps(store, { table, choices, tags });
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
