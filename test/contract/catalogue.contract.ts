import { VALIDATION_FAILED } from './support/expected-errors';
import { SERVERS } from './support/servers';

const SALT_ROADS = {
  title: 'Salt Roads',
  authors: ['N. Okoye'],
  isbn13: '9780000000017',
  pageCount: 320,
  genre: 'Fiction',
  coverUrl: null,
  externalId: 'b-1042',
  seriesName: null,
  seriesNumber: null,
};

describe.each(SERVERS)('catalogue on $name', ({ client }) => {
  it.each(['Salt Roads', 'salt roa', 'okoye', '978-0-00-000001-7'])(
    'finds a book by the text %j',
    async (q) => {
      const books = await client.searchBooks({ q });

      expect(books[0]).toEqual(SALT_ROADS);
    },
  );

  it('finds a book by an ISBN-13 with a wrong check digit', async () => {
    expect(await client.searchBooks({ isbn: '9780000000017' })).toEqual([SALT_ROADS]);
  });

  it('finds a book by its ISBN-10', async () => {
    const books = await client.searchBooks({ isbn: '0547773749' });

    expect(books).toMatchObject([{ title: 'A Wizard of Earthsea', isbn13: '9780547773742' }]);
  });

  it('lists a series in volume order', async () => {
    const books = await client.searchBooks({ series: 'earthsea cycle' });

    expect(books.map((book) => book.seriesNumber)).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it('filters by author', async () => {
    const books = await client.searchBooks({ author: 'Ursula K. Le Guin' });

    expect(new Set(books.flatMap((book) => book.authors))).toEqual(new Set(['Ursula K. Le Guin']));
  });

  it('filters by genre', async () => {
    const books = await client.searchBooks({ genre: 'Fantasy' });

    expect(new Set(books.map((book) => book.genre))).toEqual(new Set(['Fantasy']));
  });

  it('returns at most limit books', async () => {
    expect(await client.searchBooks({ q: 'earthsea', limit: 2 })).toHaveLength(2);
  });

  it.each([{ q: 'zzqxjw' }, { q: ' ' }, { isbn: '9799999999990' }, { series: 'No Such Series' }])(
    'returns an empty list for %j',
    async (query) => {
      expect(await client.searchBooks(query)).toEqual([]);
    },
  );

  it.each([
    ['no criterion', {}],
    ['a barcode that is not an ISBN', { isbn: '0012345678905' }],
    ['both q and isbn', { q: 'salt', isbn: '9780000000017' }],
    ['q above 300 characters', { q: 'a'.repeat(301) }],
    ['limit above 200', { q: 'salt', limit: 201 }],
  ])('rejects a query with %s', async (_description, query) => {
    await expect(client.searchBooks(query)).rejects.toMatchObject(VALIDATION_FAILED);
  });
});
