import { useState } from 'react';

import type { Book } from '@/domain/books/book';
import { drawNextRead } from '@/domain/suggestions/next-read-selection';

interface RandomPick {
  /** Undefined when there is no candidate. */
  book: Book | undefined;
  drawNextBook: () => void;
}

/** Keeps one of `candidates` selected, and draws again when that one stops being a candidate. */
export function useRandomPick(candidates: readonly Book[]): RandomPick {
  // Rendering must be pure, so a draw during it uses a number that was generated at mount.
  const [initialRandom] = useState(Math.random);
  const [shownIds, setShownIds] = useState<readonly string[]>([]);
  const currentId = shownIds[shownIds.length - 1];
  const book = candidates.find(({ id }) => id === currentId);

  function drawBook(random: number): void {
    const candidateIds = candidates.map(({ id }) => id);
    setShownIds(drawNextRead(candidateIds, shownIds, random));
  }

  if (book === undefined && candidates.length > 0) drawBook(initialRandom);
  return { book, drawNextBook: () => drawBook(Math.random()) };
}
