import { splitList } from './list';
import { splitPosition } from './series';
import type { SourceFormat } from '../source-formats';

// Names that a service assigns by itself. Goodreads repeats its status among the shelves.
const BUILT_IN_NAMES = new Set(['to-read', 'currently-reading', 'read', 'your library', 'unknown']);

export function parseTags(cell: string, format: SourceFormat): string[] {
  const names = splitList(cell, format.tagSeparator ?? ',', format);
  if (format.isVerbatim) return names;
  return names.map((name) => splitPosition(name).name).filter(isCustomTag);
}

export function isCustomTag(name: string): boolean {
  return !BUILT_IN_NAMES.has(name.toLowerCase());
}
