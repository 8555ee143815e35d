import type { Book } from './book';
import { normalizeSearchText } from '../text/normalize-search-text';
import { splitWords } from '../text/split-words';

type Work = Pick<Book, 'authors'>;

/** Ignores case, accents and the spacing of initials, which differ between sources. */
export function getAuthorKey(author: string): string {
  return normalizeSearchText(author).replace(/[\s.]/g, '');
}

/** Editions abbreviate and order names differently, so one common name is enough. */
export function haveCompatibleAuthors(first: Work, second: Work): boolean {
  const firstNames = listAuthorNames(first);
  const secondNames = listAuthorNames(second);
  if (firstNames.length === 0 || secondNames.length === 0) return true;
  return firstNames.some((name) => secondNames.includes(name));
}

/** Omits initials. */
function listAuthorNames({ authors }: Work): string[] {
  return splitWords(authors.join(' ')).filter((word) => word.length > 1);
}
