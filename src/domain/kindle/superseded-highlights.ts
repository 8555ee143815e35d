import type { Clipping } from './parse-clippings';

/**
 * Adjusting a highlight appends a new entry and leaves the old one in the file. An adjustment
 * either follows the old entry directly or keeps one of its ends, so only those are compared.
 */
export function removeSupersededHighlights(clippings: readonly Clipping[]): Clipping[] {
  const supersededHighlights = new Set<Clipping>();
  const latestHighlightByKey = new Map<string, Clipping>();

  for (const highlight of clippings.filter(({ kind }) => kind === 'highlight')) {
    for (const key of getComparisonKeys(highlight)) {
      const earlierHighlight = latestHighlightByKey.get(key);
      if (earlierHighlight && isSamePassage(earlierHighlight, highlight)) {
        supersededHighlights.add(earlierHighlight);
      }
      latestHighlightByKey.set(key, highlight);
    }
  }
  return clippings.filter((clipping) => !supersededHighlights.has(clipping));
}

function getComparisonKeys({ titleLine, location }: Clipping): string[] {
  if (location === null) return [titleLine];
  return [titleLine, `${titleLine}\nstart ${location.start}`, `${titleLine}\nend ${location.end}`];
}

function isSamePassage(first: Clipping, second: Clipping): boolean {
  const isOverlapping =
    first.location && second.location
      ? first.location.start <= second.location.end && second.location.start <= first.location.end
      : first.page === second.page;
  return isOverlapping && (first.text.includes(second.text) || second.text.includes(first.text));
}
