import { buildBook } from '@test/builders/book';
import { SALT_ROADS_ISBN, UNKNOWN_ISBN } from '@test/sample-isbns';

import { findDraftDuplicate } from '../draft-duplicate';

const otherEdition = buildBook({ isbn13: UNKNOWN_ISBN });
const fields = buildBook({ isbn13: SALT_ROADS_ISBN });

it.each(['search', 'photo'] as const)('matches another edition for a %s draft', (source) => {
  expect(findDraftDuplicate([otherEdition], fields, source)).toBe(otherEdition);
});

it.each(['scan', 'manual'] as const)('distinguishes editions for a %s draft', (source) => {
  expect(findDraftDuplicate([otherEdition], fields, source)).toBeUndefined();
});

it('prefers the edition with the same ISBN', () => {
  const sameEdition = buildBook({ isbn13: SALT_ROADS_ISBN });

  expect(findDraftDuplicate([otherEdition, sameEdition], fields, 'search')).toBe(sameEdition);
});
