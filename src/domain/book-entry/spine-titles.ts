import { removePublisherName } from './publisher-names';
import { getMainTitle } from '../books/book-labels';
import { normalizeSearchText } from '../text/normalize-search-text';
import { removeRepeatedNames } from '../text/remove-repeated-names';

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const SEPARATOR_PATTERN = /[\s|•·*_~=®™©]+/g;
const ARTICLES = new Set(['a', 'an', 'the']);

const NOISE_PATTERNS = [
  /[$£€¥]\s?\d/,
  /\bisbn\b|\bbest-?sell(?:er|ing)\b|www\.|\.com\b/i,
  // A volume number, or the edges of spines read as letters.
  /^(?:(?:vol(?:ume)?|book|no)\.? ?[\divx]+|[il1 ]+)$/i,
];

/** Turns the lines recognised on book spines into distinct titles, in their original order. */
export function extractSpineTitles(lines: readonly string[]): string[] {
  const titles = lines
    .map((line) => removePublisherName(line.replace(SEPARATOR_PATTERN, ' ').trim()))
    .filter((line) => !isNoise(line))
    .map(convertCapitalsToTitleCase);
  return removeRepeatedTitles(titles);
}

/** Keeps the first of the titles that differ only in case, accents or punctuation. */
export function removeRepeatedTitles(titles: readonly string[]): string[] {
  return removeRepeatedNames(titles, (title) => extractAlphanumericWords(title).join(' '));
}

/**
 * True when most words of a book's title are on the spine. A search for a spine that shows only
 * the author's name also has results, and those must not be added by default.
 */
export function isTitleOnSpine(bookTitle: string, spineText: string): boolean {
  const spineWords = new Set(extractAlphanumericWords(spineText));
  const titleWords = extractAlphanumericWords(getMainTitle(bookTitle)).filter(
    (word) => !ARTICLES.has(word),
  );
  const sharedWordCount = titleWords.filter((word) => spineWords.has(word)).length;
  return sharedWordCount > titleWords.length / 2;
}

function isNoise(line: string): boolean {
  const characters = extractAlphanumericWords(line).join('');
  // A number of four digits can be a title, as 1984 is.
  if (/^\d+$/.test(characters)) return !/^\d{4}$/.test(line);
  const isMostlySymbols = characters.length < line.length / 2;
  return (
    characters.length < 2 ||
    isMostlySymbols ||
    ARTICLES.has(characters) ||
    NOISE_PATTERNS.some((pattern) => pattern.test(line))
  );
}

function extractAlphanumericWords(text: string): string[] {
  return normalizeSearchText(text).match(WORD_PATTERN) ?? [];
}

function convertCapitalsToTitleCase(line: string): string {
  if (line !== line.toUpperCase()) return line;
  return line
    .toLowerCase()
    .replace(/^.|[ .-](?!(?:a|an|and|at|in|of|on|the|to) )\p{L}/gu, (text) => text.toUpperCase());
}
