import { isTitleOnSpine } from './spine-titles';

/** A search result whose title is not on the spine is offered, but not selected. */
export function getDefaultChoice<Candidate extends { title: string }>(
  spineText: string,
  candidates: readonly Candidate[],
): { book: Candidate; isSelected: boolean } | undefined {
  const titleMatch = candidates.find(({ title }) => isTitleOnSpine(title, spineText));
  const book = titleMatch ?? candidates[0];
  return book && { book, isSelected: titleMatch !== undefined };
}
