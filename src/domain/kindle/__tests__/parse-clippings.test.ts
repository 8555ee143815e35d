import { buildClippingsFile } from '@test/builders/clippings';

import { parseTitleLine } from '../match-books';
import { parseClippings } from '../parse-clippings';

it.each([
  ['- Your Highlight on Location 10-12 | Added on Monday, March 2, 2020 9:05:00 PM', null],
  ['- Your Highlight on page 4-4 | location 10-12 | Added on Monday, 2 March 2020 21:05:00', 4],
  ['- Ihre Markierung bei Position 10-12 | Hinzugefügt am Montag, 2. März 2020 21:05:00', null],
  [
    '- La subrayado en la página 4 | posición 10-12 | Añadido el lunes, 2 de marzo de 2020 9:05:00',
    4,
  ],
  ['- 您在第 4 页（位置 #10-12）的标注 | 添加于2020年3月2日星期一 下午09:05:00', 4],
])('reads the highlight metadata %s', (metadataLine, page) => {
  const { clippings } = parseClippings(buildClippingsFile({ metadataLine }));

  expect(clippings).toMatchObject([
    { kind: 'highlight', page, location: { start: 10, end: 12 }, addedOn: '2020-03-02' },
  ]);
});

it.each(['Your Note at location 12', 'Ihre Notiz bei Position 12', '您在位置 #12 的笔记'])(
  'reads "%s" as a note',
  (position) => {
    expect(parseClippings(buildClippingsFile({ position })).clippings).toMatchObject([
      { kind: 'note' },
    ]);
  },
);

it.each(['Your Bookmark on page 9', 'El marcador en la posición 9', '您在位置 #9 的书签'])(
  'skips the bookmark "%s"',
  (position) => {
    expect(parseClippings(buildClippingsFile({ position, text: '' }))).toMatchObject({
      clippings: [],
      bookmarkCount: 1,
    });
  },
);

it.each(['', '<You have reached the clipping limit for this item>'])(
  'counts a highlight with the text %j as unreadable',
  (text) => {
    expect(parseClippings(buildClippingsFile({ text }))).toMatchObject({
      clippings: [],
      unreadableCount: 1,
    });
  },
);

it('leaves the date unknown when the month name is not recognised', () => {
  const metadataLine = '- Korostus sijainnissa 10-12 | Lisätty 2. maaliskuuta 2020';

  expect(parseClippings(buildClippingsFile({ metadataLine })).clippings).toMatchObject([
    { addedOn: null },
  ]);
});

it.each(['\n', '\r', '\r\n\r\n'])('gives the same result with the line ending %j', (lineEnding) => {
  const fileText = buildClippingsFile({}, { text: 'Reader, I married him.' });

  expect(parseClippings(fileText.replace(/\r\n/g, lineEnding))).toEqual(parseClippings(fileText));
});

it.each([
  ['Emma (Penguin Classics) (Austen, Jane)', 'Emma (Penguin Classics)', ['Jane Austen']],
  ['Good Omens (Terry Pratchett;Gaiman, Neil)', 'Good Omens', ['Terry Pratchett', 'Neil Gaiman']],
  ['Beowulf (Unknown)', 'Beowulf', []],
  ['meeting-notes', 'meeting-notes', []],
])('splits the title line %s', (titleLine, title, authors) => {
  expect(parseTitleLine(titleLine)).toMatchObject({ title, authors });
});
