import { createBookFields, createDraftFromQuery, getDestination } from '../book-fields';
import { type BookFormValues, createBookFormSchema, toBookFormValues } from '../book-form';

const FIELDS = createBookFields({ source: 'manual', title: 'Salt Roads' }, getDestination());

function parseForm(overrides: Partial<BookFormValues>, loggedPage = 0) {
  return createBookFormSchema(loggedPage).safeParse({ ...toBookFormValues(FIELDS), ...overrides });
}

it.each([
  [{ title: '  Salt Roads ' }, { title: 'Salt Roads' }],
  [{ isbn13: '0-689-84533-2' }, { isbn13: '9780689845338' }],
  [{ pageCount: '' }, { pageCount: null }],
  [{ genre: ' ' }, { genre: null }],
  [{ seriesName: 'Tide Cycle', seriesNumber: '2,5' }, { seriesNumber: 2.5 }],
  [{ estMinutes: { hours: '', minutes: '90' } }, { estMinutes: 90 }],
  [{ estMinutes: { hours: '0', minutes: '0' } }, { estMinutes: null }],
])('parses %j as %j', (values, expectedFields) => {
  expect(parseForm(values).data).toMatchObject(expectedFields);
});

it.each([
  [{ title: '  ' }, ['title']],
  [{ isbn13: '0012345678905' }, ['isbn13']],
  [{ pageCount: '0' }, ['pageCount']],
  [{ pageCount: '1,200' }, ['pageCount']],
  [{ pageCount: '-5' }, ['pageCount']],
  [{ seriesName: 'Tide Cycle', seriesNumber: 'two' }, ['seriesNumber']],
  [{ seriesNumber: '2' }, ['seriesName']],
  [{ durationMinutes: { hours: '1.5', minutes: '' } }, ['durationMinutes', 'hours']],
])('rejects %j at %j', (values, path) => {
  expect(parseForm(values).error?.issues).toMatchObject([{ path }]);
});

it.each([
  ['197', false],
  ['198', true],
  ['', true],
])('with page 198 logged, pageCount "%s" has validity %s', (pageCount, isValid) => {
  expect(parseForm({ pageCount }, 198).success).toBe(isValid);
});

it.each([
  ['wishlist', { status: 'wishlist', shelfIds: [] }],
  ['all', { status: 'tbr', shelfIds: [] }],
  ['custom-1', { status: 'tbr', shelfIds: ['custom-1'] }],
])('derives the destination from the shelf %s', (shelfId, expectedDestination) => {
  expect(getDestination(shelfId)).toEqual(expectedDestination);
});

it('starts a manual entry with the ISBN when the query is one', () => {
  expect(createDraftFromQuery('978-0689845338')).toEqual({
    source: 'manual',
    isbn13: '9780689845338',
  });
});
