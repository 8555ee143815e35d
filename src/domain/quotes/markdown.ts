import type { Book } from '../books/book';
import { compareText } from '../text/compare-text';

const INLINE_SYNTAX_PATTERN = /[\\`*_[\]<>#|~&]/g;
// A list marker or a heading underline, which only has meaning at the start of a line.
const LINE_START_SYNTAX_PATTERN = /^(\d*)([-+=.)])/;

export function hasQuotesOrNotes(book: Book): boolean {
  return book.quotes.length > 0 || book.notes.length > 0;
}

/** Writes the quotes and notes of `books`, ordered by title and then by page. */
export function formatMarkdown(books: readonly Book[]): string {
  const blocks = books
    .filter(hasQuotesOrNotes)
    .sort((first, second) => compareText(first.title.toLowerCase(), second.title.toLowerCase()))
    .flatMap(formatBookBlocks);
  return `${blocks.join('\n\n')}\n`;
}

function formatBookBlocks(book: Book): string[] {
  const authorBlocks =
    book.authors.length === 0 ? [] : [`by ${escapeText(book.authors.join(', '))}`];
  const quoteBlocks = sortByPage(book.quotes).map(({ text, page }) =>
    formatPassage(text, page).replace(/^/gm, '> '),
  );
  const noteBlocks = sortByPage(book.notes).map(({ body, page }) => formatPassage(body, page));
  return [
    `# ${escapeText(book.title)}`,
    ...authorBlocks,
    ...formatSection('Quotes', quoteBlocks),
    ...formatSection('Notes', noteBlocks),
  ];
}

function formatSection(heading: string, blocks: string[]): string[] {
  return blocks.length === 0 ? [] : [`## ${heading}`, ...blocks];
}

function formatPassage(text: string, page: number | null): string {
  return page === null ? escapeText(text) : `${escapeText(text)} (p. ${page})`;
}

/** Two trailing spaces keep each line break when the Markdown is rendered. */
function escapeText(text: string): string {
  return text
    .split(/\r\n|\r|\n/)
    .map((line) =>
      line
        .trim()
        .replace(INLINE_SYNTAX_PATTERN, '\\$&')
        .replace(LINE_START_SYNTAX_PATTERN, '$1\\$2'),
    )
    .join('  \n');
}

function sortByPage<Passage extends { page: number | null }>(
  passages: readonly Passage[],
): Passage[] {
  const lastPage = Number.MAX_SAFE_INTEGER;
  return [...passages].sort(
    (first, second) => (first.page ?? lastPage) - (second.page ?? lastPage),
  );
}
