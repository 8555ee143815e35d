import { buildBook, buildQuote, buildSession } from '../builders/book';
import { buildNote } from '../builders/journal';
import { shareWholeLibrary } from '../journeys/sharing';
import { renderApp } from '../render-app';
import { SALT_ROADS_ISBN } from '../sample-isbns';
import { createSignedInServices, fetchSnapshot } from '../sharing-fixtures';

it('shares a book without its quote, note, rating or progress', async () => {
  const book = buildBook({
    status: 'reading',
    isbn13: SALT_ROADS_ISBN,
    rating: 4.5,
    quotes: [buildQuote()],
    notes: [buildNote({ body: 'Private' })],
    sessions: [buildSession()],
  });
  const { services } = await renderApp({ services: await createSignedInServices(), books: [book] });

  const code = await shareWholeLibrary();

  expect(await fetchSnapshot(services, code)).toEqual({
    code,
    updatedAt: expect.any(String),
    books: [
      { title: 'Salt Roads', authors: ['N. Okoye'], isbn13: SALT_ROADS_ISBN, status: 'owned' },
    ],
  });
});
