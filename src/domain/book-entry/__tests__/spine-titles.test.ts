import { extractSpineTitles, isTitleOnSpine } from '../spine-titles';

it.each([
  'PENGUIN',
  'Penguin Modern Classics',
  'faber & faber',
  "OXFORD WORLD'S CLASSICS",
  '£8.99',
  '9780689845338',
  'Vol. 2',
  '12',
  'lIl |',
  '#!a/-b',
  'THE',
  'The Sunday Times Bestseller',
])('drops "%s"', (line) => {
  expect(extractSpineTitles([line])).toEqual([]);
});

it.each(['1984', 'It', 'Catch-22', 'Death and the Penguin', 'Harper Lee', 'Война и мир', '雪国'])(
  'keeps "%s"',
  (line) => {
    expect(extractSpineTitles([line])).toEqual([line]);
  },
);

it.each([
  ['A WIZARD OF EARTHSEA', 'A Wizard of Earthsea'],
  ['JANE EYRE • PENGUIN CLASSICS', 'Jane Eyre'],
  ['Gollancz | Dune', 'Dune'],
])('cleans "%s" to "%s"', (line, expectedTitle) => {
  expect(extractSpineTitles([line])).toEqual([expectedTitle]);
});

it('keeps one of the readings of a spine from several rotations', () => {
  expect(extractSpineTitles(['Moby-Dick', 'MOBY DICK'])).toEqual(['Moby-Dick']);
});

it.each([
  ['The Hobbit', 'Hobbit Tolkien', true],
  ['Sapiens: A Brief History of Humankind', 'Sapiens', true],
  ['Dune Messiah', 'Dune', false],
  ['Tehanu', 'Ursula K. Le Guin', false],
])('finds "%s" on the spine "%s": %s', (bookTitle, spineText, expected) => {
  expect(isTitleOnSpine(bookTitle, spineText)).toBe(expected);
});
