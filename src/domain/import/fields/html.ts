import { decodeHTMLStrict } from 'entities';

const LINE_BREAK_PATTERN = /<br\s?\/?>|<\/li>/gi;
const BLOCK_END_PATTERN = /<\/(p|div|blockquote|h[1-6])>/gi;
// Only known tags are removed, so that a reader's `<3` or `<sigh>` stays.
const TAG_PATTERN =
  /<\/?(a|b|i|u|s|p|em|strong|strike|del|div|span|blockquote|pre|ul|ol|li|h[1-6]|hr|img|sub|sup|spoiler)(\s[^<>=]*=[^<>]*)?\s?\/?>/gi;

/** Converts a review to plain text, and keeps its paragraphs. */
export function convertHtmlToText(html: string): string {
  if (!html.includes('<') && !html.includes('&')) return html;
  const text = html
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(BLOCK_END_PATTERN, '\n\n')
    .replace(TAG_PATTERN, '')
    .replace(/\n{3,}/g, '\n\n');
  return decodeHTMLStrict(text).trim();
}
