import fc from 'fast-check';

import { buildChangeContext, TODAY } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';

import { addLocalDays } from '../../local-date';
import { createPageCountSchema, createStartPageSchema } from '../page-forms';
import { createSessionFormSchema, type SessionFormValues } from '../session-form';
import { editSession, logSession } from '../session-log';

const book = buildReadingBook({ '2026-10-05': 100, '2026-10-07': 160 });
const EMPTY_VALUES: SessionFormValues = {
  unit: 'currentPage',
  amount: '',
  minutes: '',
  date: TODAY,
};

function parseForm(values: Partial<SessionFormValues>, formBook = book) {
  return createSessionFormSchema(formBook, TODAY).safeParse({ ...EMPTY_VALUES, ...values });
}

it.each<[Partial<SessionFormValues>, number]>([
  [{ amount: ' 200 ' }, 200],
  [{ unit: 'pagesRead', amount: '28' }, 188],
  [{ unit: 'pagesRead', amount: '30', date: '2026-10-06' }, 130],
  [{ unit: 'percent', amount: '75' }, 240],
  [{ unit: 'percent', amount: '100' }, 320],
  [{ minutes: '20' }, 160],
])('converts %j to endPage %i', (values, expectedEndPage) => {
  expect(parseForm(values).data?.endPage).toBe(expectedEndPage);
});

it.each<[Partial<SessionFormValues>, string]>([
  [{}, 'Enter how far you got, or add minutes.'],
  [{ amount: '321' }, 'This book has 320 pages.'],
  [{ unit: 'pagesRead', amount: '161' }, 'This book has 320 pages.'],
  [{ unit: 'percent', amount: '101' }, 'Enter up to 100%.'],
  [{ amount: '150' }, 'You had already reached page 160.'],
  [{ amount: '170', date: '2026-10-06' }, 'Your next entry, on 7 Oct, ends at page 160.'],
  [{ amount: '170', date: '2026-10-10' }, 'Choose today or an earlier day.'],
  [{ amount: '-5' }, 'Use a whole number.'],
  [{ amount: '170.5' }, 'Use a whole number.'],
  [{ amount: '170', minutes: '1441' }, 'A session can last up to 24 hours.'],
])('rejects %j', (values, expectedMessage) => {
  expect(parseForm(values).error?.issues[0]?.message).toBe(expectedMessage);
});

it('does not round 99% of a short book up to its last page', () => {
  const shortBook = buildReadingBook({}, { pageCount: 40 });

  expect(parseForm({ unit: 'percent', amount: '99' }, shortBook).data?.endPage).toBe(39);
});

it('accepts any later page of a book without a page count', () => {
  expect(parseForm({ amount: '900' }, { ...book, pageCount: null }).data?.endPage).toBe(900);
});

it('accepts only edits that editSession can apply', () => {
  const dates = fc.integer({ min: -6, max: 1 }).map((offset) => addLocalDays(TODAY, offset));
  const property = fc.property(
    fc.constantFrom(...book.sessions),
    dates,
    fc.nat(330),
    (session, date, endPage) => {
      const values = { ...EMPTY_VALUES, amount: String(endPage), date };
      fc.pre(createSessionFormSchema(book, TODAY, session).safeParse(values).success);

      const editedBook = editSession(
        book,
        session.id,
        { endPage, minutes: null, date },
        buildChangeContext(),
      );

      expect(editedBook.sessions).toContainEqual(
        expect.objectContaining({ endPage, startLocalDate: date }),
      );
    },
  );

  fc.assert(property, { seed: 1 });
});

it('rejects a page count below the current page', () => {
  expect(createPageCountSchema(book).safeParse('159').error?.issues[0]?.message).toBe(
    'Enter at least 160.',
  );
});

it('rejects a start page above the page count', () => {
  expect(createStartPageSchema(book).safeParse('321').error?.issues[0]?.message).toBe(
    'This book has 320 pages.',
  );
});

it.each([
  [174, '54', 174],
  [174, '55', 176],
  [319, '99', 319],
  [319, '100', 320],
])(
  'converts a session saved at page %d and edited to %s percent to page %d',
  (savedPage, amount, expectedPage) => {
    const savedBook = buildReadingBook({ [TODAY]: savedPage });
    const values = { unit: 'percent' as const, amount, minutes: '', date: TODAY };

    const draft = createSessionFormSchema(savedBook, TODAY, savedBook.sessions[0]).parse(values);

    expect(draft.endPage).toBe(expectedPage);
  },
);

it('accepts a higher page that is backdated before a minutes-only session', () => {
  const entry = { endPage: 160, minutes: 10, date: TODAY };
  const timedBook = logSession(book, entry, buildChangeContext());

  expect(parseForm({ amount: '190', date: '2026-10-08' }, timedBook).success).toBe(true);
});

it('rejects a start page that reaches the end page of the first session', () => {
  const schema = createStartPageSchema(book, book.sessions[0]);

  expect(schema.safeParse('100').error?.issues[0]?.message).toBe(
    'Enter a page before 100, the first you logged.',
  );
});
