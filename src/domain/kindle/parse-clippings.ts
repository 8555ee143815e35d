import { type ClippingMetadata, parseClippingMetadata } from './clipping-metadata';

export const MAX_CLIPPINGS_MEGABYTES = 10;

const ENTRY_SEPARATOR_PATTERN = /^={10}[ \t]*$/m;
// Past a publisher's clipping limit, a Kindle writes a notice in angle brackets instead of the text.
const CLIPPING_LIMIT_PATTERN = /^<[^<>]+>$/;

export interface Clipping extends ClippingMetadata {
  /** `Title (Author)`, which is all that identifies the book. */
  titleLine: string;
  text: string;
}

export interface ParsedClippings {
  /** The highlights and notes, in file order. */
  clippings: Clipping[];
  bookmarkCount: number;
  /** Entries without text, or without a metadata line. */
  unreadableCount: number;
}

/** Reads a Kindle's `My Clippings.txt`. */
export function parseClippings(fileText: string): ParsedClippings {
  // The byte order mark repeats inside the file.
  const entries = fileText
    .replace(/\ufeff/g, '')
    .split(ENTRY_SEPARATOR_PATTERN)
    .filter((entryText) => entryText.trim() !== '')
    .map(parseEntry);

  const result: ParsedClippings = { clippings: [], bookmarkCount: 0, unreadableCount: 0 };
  for (const entry of entries) {
    if (entry?.kind === 'bookmark') result.bookmarkCount += 1;
    else if (entry && hasPassage(entry)) result.clippings.push(entry);
    else result.unreadableCount += 1;
  }
  return result;
}

function parseEntry(entryText: string): Clipping | null {
  const [titleLine, metadataLine, ...textLines] = entryText
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
  if (titleLine === undefined || metadataLine === undefined || !/^-.*\|/.test(metadataLine))
    return null;
  return { ...parseClippingMetadata(metadataLine), titleLine, text: textLines.join('\n') };
}

function hasPassage({ text }: Clipping): boolean {
  return text !== '' && !CLIPPING_LIMIT_PATTERN.test(text);
}
