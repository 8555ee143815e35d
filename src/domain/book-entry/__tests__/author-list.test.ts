import { formatAuthorList, parseAuthorList } from '../author-list';

it.each([
  ['', []],
  [' Terry Pratchett , Neil Gaiman, ', ['Terry Pratchett', 'Neil Gaiman']],
  ['Martin Luther King, Jr., Clayborne Carson', ['Martin Luther King, Jr.', 'Clayborne Carson']],
  ['Gabor Maté, M.D., Daniel Maté', ['Gabor Maté, M.D.', 'Daniel Maté']],
  ['Alfred, Lord Tennyson; Gustave Doré', ['Alfred, Lord Tennyson', 'Gustave Doré']],
  ['大場つぐみ、小畑健', ['大場つぐみ', '小畑健']],
])('parses "%s"', (text, expectedAuthors) => {
  expect(parseAuthorList(text)).toEqual(expectedAuthors);
});

it.each([[['N. Okoye', 'A. Bell']], [['Kurt Vonnegut, Jr.']], [['Alfred, Lord Tennyson']]])(
  'round-trips %j',
  (authors) => {
    expect(parseAuthorList(formatAuthorList(authors))).toEqual(authors);
  },
);
