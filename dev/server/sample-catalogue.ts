import type { CatalogueBook } from '@/lib/api/api-types';

export type CatalogueBookFields = Partial<CatalogueBook> & Pick<CatalogueBook, 'title'>;

export function buildCatalogueBook(fields: CatalogueBookFields): CatalogueBook {
  return {
    authors: [],
    isbn13: null,
    pageCount: null,
    genre: null,
    coverUrl: null,
    externalId: `sample:${fields.isbn13 ?? fields.title}`,
    seriesName: null,
    seriesNumber: null,
    ...fields,
  };
}

const EARTHSEA_VOLUMES: CatalogueBookFields[] = [
  { externalId: 'fl-0073', title: 'A Wizard of Earthsea', isbn13: '9780547773742', pageCount: 198 },
  { externalId: 'fl-0074', title: 'The Tombs of Atuan', isbn13: '9780689845369', pageCount: 180 },
  { externalId: 'fl-0075', title: 'The Farthest Shore', isbn13: '9780689845345', pageCount: 259 },
  { externalId: 'fl-0076', title: 'Tehanu', isbn13: '9780689845338', pageCount: 252 },
  { externalId: 'fl-0077', title: 'Tales from Earthsea', pageCount: 296 },
  { externalId: 'fl-0078', title: 'The Other Wind', isbn13: '9780151006847', pageCount: 246 },
];

/** A subset of the server's bundled catalogue, so that the contract suite can query both. */
export const SAMPLE_CATALOGUE: readonly CatalogueBook[] = [
  buildCatalogueBook({
    externalId: 'b-1042',
    title: 'Salt Roads',
    authors: ['N. Okoye'],
    isbn13: '9780000000017',
    pageCount: 320,
    genre: 'Fiction',
  }),
  ...EARTHSEA_VOLUMES.map((volume, index) =>
    buildCatalogueBook({
      ...volume,
      authors: ['Ursula K. Le Guin'],
      genre: 'Fantasy',
      seriesName: 'Earthsea Cycle',
      seriesNumber: index + 1,
    }),
  ),
];
