/** The same in both colour schemes, because many readers cannot decode an inverted code. */
export const QR_CODE_COLORS = { foreground: '#0f172a', background: '#ffffff' };

export const WISHLIST_CARD_COLORS = {
  background: ['#312e81', '#831843', '#9a3412'],
  onBackground: '#fff7ed',
  highlight: '#fed7aa',
  paper: '#fffaf0',
  title: '#3d2318',
  author: '#7c5a45',
} as const;
