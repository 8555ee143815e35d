import { type LocalDate, localDateSchema } from '../local-date';
import { normalizeSearchText } from '../text/normalize-search-text';

// A Kindle writes the metadata line in its interface language. The patterns match normalized text.
const BOOKMARK_PATTERN = /bookmark|lesezeichen|marcador|signet|segnalibro|书签/;
const NOTE_PATTERN = /\b(note|notiz|nota)\b|笔记|メモ/;
const PAGE_PATTERN = /(?:page|seite|pagina|第) ?(\d{1,6})\b/;
const LOCATION_PATTERN = /(?:loc|posi|emplacement|位置)\D{0,9}(\d+)(?:-(\d+))?/;
const NUMERIC_DATE_PATTERN = /(\d{4})年(\d{1,2})月(\d{1,2})日/;

// English, German, Spanish, French, Italian and Portuguese.
const MONTH_NAMES = [
  'january januar enero janvier gennaio janeiro',
  'february februar febrero fevrier febbraio fevereiro',
  'march marz marzo mars marco',
  'april abril avril aprile',
  'may mai mayo maggio maio',
  'june juni junio juin giugno junho',
  'july juli julio juillet luglio julho',
  'august agosto aout',
  'september septiembre septembre settembre setembro',
  'october oktober octubre octobre ottobre outubro',
  'november noviembre novembre novembro',
  'december dezember diciembre decembre dicembre dezembro',
].map((names) => names.split(' '));

export interface ClippingMetadata {
  kind: 'highlight' | 'note' | 'bookmark';
  page: number | null;
  /** A Kindle location is not a page. */
  location: { start: number; end: number } | null;
  addedOn: LocalDate | null;
}

export function parseClippingMetadata(line: string): ClippingMetadata {
  const text = normalizeSearchText(line);
  const [, page] = PAGE_PATTERN.exec(text) ?? [];
  const [, start, end = start] = LOCATION_PATTERN.exec(text) ?? [];
  return {
    kind: parseKind(text),
    page: page === undefined ? null : Number(page),
    location:
      start === undefined
        ? null
        : { start: Number(start), end: Math.max(Number(start), Number(end)) },
    addedOn: parseClippingDate(text.slice(text.lastIndexOf('|') + 1)),
  };
}

function parseKind(text: string): ClippingMetadata['kind'] {
  if (BOOKMARK_PATTERN.test(text)) return 'bookmark';
  return NOTE_PATTERN.test(text) ? 'note' : 'highlight';
}

function parseClippingDate(text: string): LocalDate | null {
  const parts = NUMERIC_DATE_PATTERN.exec(text)?.slice(1) ?? findNamedDateParts(text);
  const date = parts.map((part) => part.padStart(2, '0')).join('-');
  return localDateSchema.safeParse(date).data ?? null;
}

/** Returns the year, month and day. */
function findNamedDateParts(text: string): string[] {
  const words = text.split(/[\s,.]+/);
  const monthIndex = MONTH_NAMES.findIndex((names) => names.some((name) => words.includes(name)));
  const year = words.find((word) => /^\d{4}$/.test(word));
  const day = words.find((word) => /^\d{1,2}$/.test(word));
  return [year ?? '', String(monthIndex + 1), day ?? ''];
}
