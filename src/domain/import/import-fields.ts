/** Each field's label, and the column names that hold it in any file, in order of preference. */
export const IMPORT_FIELDS = {
  title: { label: 'Title', aliases: ['Title', 'Book Title'] },
  author: { label: 'Author', aliases: ['Author', 'Book Author'] },
  isbn13: { label: 'ISBN', aliases: ['ISBN13', 'ISBN', 'ISBN/ISBN13'] },
  status: { label: 'Status', aliases: ['Exclusive Shelf', 'Read Status', 'Status', 'Shelf'] },
  rating: { label: 'Rating', aliases: ['My Rating', 'Rating'] },
  finishDate: { label: 'Date finished', aliases: ['Date Read', 'Date Finished', 'Finish Date'] },
  pageCount: { label: 'Pages', aliases: ['Number of Pages', 'Page Count', 'Pages'] },
  additionalAuthors: { label: 'More authors', aliases: ['Additional Authors', 'Authors'] },
  fallbackIsbn: { label: 'Second ISBN', aliases: ['ISBN10', 'ISBN'] },
  series: { label: 'Series', aliases: ['Series'] },
  seriesNumber: { label: 'Number in series', aliases: ['Series Number', 'Series Index', 'Volume'] },
  tags: { label: 'Shelves or tags', aliases: ['Bookshelves', 'Shelves', 'Tags'] },
  lists: { label: 'More shelves', aliases: ['Lists'] },
  review: { label: 'Review', aliases: ['My Review', 'Review'] },
  comment: { label: 'Comment', aliases: ['Comment'] },
  privateNotes: { label: 'Private notes', aliases: ['Private Notes', 'Notes'] },
  addedDate: { label: 'Date added', aliases: ['Date Added'] },
  startDate: { label: 'Date started', aliases: ['Date Started', 'Start Date'] },
  readDates: { label: 'Dates of every read', aliases: ['Dates Read'] },
  readCount: { label: 'Times read', aliases: ['Read Count'] },
  format: { label: 'Format', aliases: ['Format', 'Book Format', 'Media', 'Binding'] },
  durationMinutes: { label: 'Audiobook minutes', aliases: ['Audiobook Minutes'] },
  genre: { label: 'Genre', aliases: ['Genre', 'Genres'] },
  moods: { label: 'Moods', aliases: ['Moods'] },
  isOwned: { label: 'Owned', aliases: ['Owned Copies', 'Owned'] },
  isRead: { label: 'Read (yes or no)', aliases: ['#read', 'Read'] },
  isWishlisted: { label: 'Wishlist (yes or no)', aliases: ['Wish List'] },
} satisfies Record<string, { label: string; aliases: string[] }>;

export type ImportField = keyof typeof IMPORT_FIELDS;

export const IMPORT_FIELD_NAMES = Object.keys(IMPORT_FIELDS) as ImportField[];
