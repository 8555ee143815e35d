import { COVER_PALETTES, type CoverPalette } from '@/constants/cover-colors';

import { getMainTitle } from './book-labels';
import { hashText } from '../text/hash-text';

const COVER_MOTIFS = ['waves', 'arcs', 'frame', 'peaks', 'dots'] as const;
export type CoverMotif = (typeof COVER_MOTIFS)[number];

const MINOR_WORDS = new Set(['a', 'an', 'and', 'at', 'for', 'in', 'of', 'on', 'the', 'to']);
const LEADING_PUNCTUATION_PATTERN = /^[!-/:-@[-`{-~¡«¿\u2010-\u2027\u3008-\u3011]+/;

/** The same title always gets the same design. */
export function getCoverDesign(title: string): CoverPalette & { motif: CoverMotif } {
  const hash = hashText(title);
  return {
    ...(COVER_PALETTES[hash % COVER_PALETTES.length] ?? COVER_PALETTES[0]),
    motif: COVER_MOTIFS[hash % COVER_MOTIFS.length] ?? COVER_MOTIFS[0],
  };
}

/** Returns the initials of the first two main words, or one character in a script without case. */
export function getTitleInitials(title: string): string {
  const words = getMainTitle(title)
    .split(/[\s-]+/)
    .map((word) => word.replace(LEADING_PUNCTUATION_PATTERN, ''))
    .filter((word) => word !== '');
  const mainWords = words.filter((word) => !MINOR_WORDS.has(word.toLowerCase()));
  const [firstWord = title, secondWord = ''] = mainWords.length > 0 ? mainWords : words;

  const firstInitial = getFirstCharacter(firstWord);
  const hasCase = firstInitial.toLowerCase() !== firstInitial.toUpperCase();
  return hasCase ? (firstInitial + getFirstCharacter(secondWord)).toUpperCase() : firstInitial;
}

function getFirstCharacter(word: string): string {
  return Array.from(word.normalize('NFC'))[0] ?? '';
}
