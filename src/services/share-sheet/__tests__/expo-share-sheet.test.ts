import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoShareSheet } from '../expo-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

it('shares the latest content under a reused name', async () => {
  const shareSheet = createExpoShareSheet();
  await shareSheet.shareFile({ name: 'books.csv', mimeType: 'text/csv', content: 'old' });

  await shareSheet.shareFile({ name: 'books.csv', mimeType: 'text/csv', content: 'new' });

  expect(await getSharedFile().text()).toBe('new');
});

it.each([
  ['a slash', 'Either/Or.md', 'Either-Or.md'],
  ['a parent path', '../notes.md', '-notes.md'],
  ['URI characters', '100% #1?.md', '100- -1-.md'],
  ['non-Latin letters', '三体.md', '三体.md'],
  ['300 characters', `${'a'.repeat(300)}.md`, `${'a'.repeat(60)}.md`],
])('sanitizes a file name with %s', async (_description, name, expected) => {
  await createExpoShareSheet().shareFile({ name, mimeType: 'text/markdown', content: '#' });

  expect(decodeURIComponent(getSharedFile().name)).toBe(expected);
});

it('shares an image under the given name', async () => {
  const capture = new File(Paths.cache, 'capture.png');
  capture.write('pixels');

  await createExpoShareSheet().shareImage(capture.uri, 'quote-card.png');

  expect(getSharedFile().name).toBe('quote-card.png');
});
