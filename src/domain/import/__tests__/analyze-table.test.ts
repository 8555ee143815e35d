import { analyzeTable } from '../analyze-table';
import { readTable } from '../read-table';

function analyzeText(text: string) {
  return analyzeTable(readTable(text));
}

it('takes the date order from another column', () => {
  const analysis = analyzeText('Title,Date Read,Date Added\nEmma,3/4/2024,25/1/2020');

  expect(analysis).toMatchObject({
    ambiguousDate: null,
    defaultChoices: { dateOrder: 'day-first' },
  });
});

it.each([
  ['no evidence', 'Title,Date Read\nEmma,3/4/2024'],
  ['conflicting evidence', 'Title,Date Read\nEmma,3/4/2024\nKim,25/1/2020\nWe,1/25/2020'],
])('reports an ambiguous date given %s', (_description, text) => {
  expect(analyzeText(text).ambiguousDate).toBe('3/4/2024');
});

it.each([
  ['Title,Status\nEmma,to-read\nKim,Want to Read', 2],
  ['Title,Status\nEmma,to-read\nKim,wishlist', 0],
  ['Title,Status\nEmma,unread', 0],
])('counts the rows that could be TBR or wishlist in %j', (text, expectedCount) => {
  expect(analyzeText(text).toReadCount).toBe(expectedCount);
});

it.each([
  ['Title,Owned Copies\nEmma,1\nKim,0', 'fromFile'],
  ['Title,Owned Copies\nEmma,0\nKim,0', 'all'],
])(
  'reads an ownership column only when it marks a book as owned: %j',
  (text, expectedOwnership) => {
    expect(analyzeText(text).defaultChoices.ownership).toBe(expectedOwnership);
  },
);

it('lists unknown shelves, most used first and ignoring case', () => {
  const analysis = analyzeText('Title,Status\nEmma,poetry\nKim,Fiction\nWe,fiction\nSula,read');

  expect(analysis.unknownShelves).toEqual([
    { name: 'Fiction', rowCount: 2 },
    { name: 'poetry', rowCount: 1 },
  ]);
});

it('does not list a status as a tag', () => {
  const analysis = analyzeText('Title,Exclusive Shelf,Bookshelves\nEmma,dnf,"dnf, classics"');

  expect(analysis.tags).toEqual([{ name: 'classics', rowCount: 1 }]);
});
