import { abbreviateAuthor } from '../author-name';

it.each([
  ['Henry David Thoreau', 'H. D. Thoreau'],
  ['Ursula K. Le Guin', 'U. K. Le Guin'],
  ['Daphne du Maurier', 'D. du Maurier'],
  ['J.R.R. Tolkien', 'J.R.R. Tolkien'],
  ['Kurt Vonnegut Jr.', 'K. Vonnegut'],
  ['Михаил Булгаков', 'М. Булгаков'],
  ['الطيب صالح', 'الطيب صالح'],
  ['Gabor Maté, M.D.', 'G. Maté'],
  ['Cixin Liu (刘慈欣)', 'C. Liu'],
  ['Homer', 'Homer'],
  ['', ''],
])('abbreviates "%s" as "%s"', (author, expected) => {
  expect(abbreviateAuthor(author)).toBe(expected);
});
