import { normalizeSearchText } from './normalize-search-text';

const PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~\u2010-\u2027]+/;

export function splitWords(text: string): string[] {
  return normalizeWords(text)
    .split(PUNCTUATION_PATTERN)
    .filter((word) => word !== '');
}

export function normalizeWords(text: string): string {
  return normalizeSearchText(text).replace(/'/g, '');
}
