import { z } from 'zod';

import { formatAuthorList, parseAuthorList } from './author-list';
import type { BookFields } from './book-fields';
import { BOOK_FORMATS, BOOK_STATUSES } from '../books/book';
import { hasValidCheckDigit, parseIsbn } from '../books/isbn';
import { INVALID_ISBN_MESSAGE } from '../books/isbn-entry';
import { localDateSchema } from '../local-date';
import { formatNumber } from '../text/format-number';

export const MAX_TEXT_LENGTH = 300;

const MINUTES_PER_HOUR = 60;

const textSchema = z.string().trim();
const optionalTextSchema = textSchema.transform((text) => (text === '' ? null : text));

function createNumberSchema(pattern: RegExp, message: string): z.ZodType<number | null, string> {
  return textSchema
    .refine((text) => text === '' || pattern.test(text), { message, abort: true })
    .transform((text) => (text === '' ? null : Number(text.replace(',', '.'))));
}

const durationPartSchema = createNumberSchema(/^\d{1,3}$/, 'Use a whole number.');
const durationSchema = z
  .object({ hours: durationPartSchema, minutes: durationPartSchema })
  .transform(({ hours, minutes }) => {
    const totalMinutes = (hours ?? 0) * MINUTES_PER_HOUR + (minutes ?? 0);
    return totalMinutes === 0 ? null : totalMinutes;
  });

const bookFormSchema = z
  .object({
    title: textSchema.min(1, 'Give the book a title.'),
    authors: textSchema.transform(parseAuthorList),
    isbn13: textSchema
      .refine((text) => text === '' || parseIsbn(text) !== null, INVALID_ISBN_MESSAGE)
      .transform(parseIsbn),
    pageCount: createNumberSchema(/^0*[1-9]\d{0,4}$/, 'Use 1 to 99,999.'),
    genre: optionalTextSchema,
    seriesName: optionalTextSchema,
    seriesNumber: createNumberSchema(/^\d+([.,]\d+)?$/, 'Like 2 or 2.5.'),
    coverUri: z.string().nullable(),
    /** A temporary file that replaces `coverUri` when the form is saved. */
    coverPhotoUri: z.string().nullable(),
    status: z.enum(BOOK_STATUSES),
    finishedOn: localDateSchema.nullable(),
    shelfIds: z.array(z.string()),
    format: z.enum(BOOK_FORMATS),
    durationMinutes: durationSchema,
    estMinutes: durationSchema,
    owned: z.boolean(),
  })
  .refine(({ seriesName, seriesNumber }) => seriesName !== null || seriesNumber === null, {
    path: ['seriesName'],
    message: 'Name the series, or clear the number.',
  });

export type BookFormValues = z.input<typeof bookFormSchema>;
export type BookFormOutput = z.output<typeof bookFormSchema>;

/** `loggedPage` is the highest page that the reader has logged in the book. */
export function createBookFormSchema(loggedPage = 0): typeof bookFormSchema {
  return bookFormSchema.refine(({ pageCount }) => pageCount === null || pageCount >= loggedPage, {
    path: ['pageCount'],
    message: `You've logged up to page ${formatNumber(loggedPage)}.`,
  });
}

export function toBookFormValues(fields: BookFields): BookFormValues {
  return {
    ...fields,
    authors: formatAuthorList(fields.authors),
    isbn13: fields.isbn13 ?? '',
    pageCount: fields.pageCount?.toString() ?? '',
    genre: fields.genre ?? '',
    seriesName: fields.seriesName ?? '',
    seriesNumber: fields.seriesNumber?.toString() ?? '',
    coverPhotoUri: null,
    durationMinutes: toDurationValues(fields.durationMinutes),
    estMinutes: toDurationValues(fields.estMinutes),
  };
}

/** True for an ISBN that the form accepts with a warning. */
export function hasInvalidCheckDigit(text: string): boolean {
  const isbn13 = parseIsbn(text);
  return isbn13 !== null && !hasValidCheckDigit(isbn13);
}

function toDurationValues(totalMinutes: number | null): BookFormValues['estMinutes'] {
  if (totalMinutes === null) return { hours: '', minutes: '' };
  return {
    hours: String(Math.floor(totalMinutes / MINUTES_PER_HOUR)),
    minutes: String(totalMinutes % MINUTES_PER_HOUR),
  };
}
