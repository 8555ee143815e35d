import { getMainTitle } from './book-labels';

/**
 * Compares normalized titles. One may omit the subtitle of the other, but two different subtitles
 * are two books.
 */
export function areCompatibleTitles(first: string, second: string): boolean {
  return first === second || getMainTitle(first) === second || first === getMainTitle(second);
}
