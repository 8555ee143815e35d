import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { createExpoFilePicker } from '../expo-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickFileWithBytes(bytes: number[]) {
  const file = new File(Paths.cache, 'copy.csv');
  file.write(new Uint8Array(bytes));
  const asset = { name: 'library.csv', uri: file.uri, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  return createExpoFilePicker().pickFile();
}

it('gives the original name and the size', async () => {
  expect(await pickFileWithBytes([0x61, 0x62])).toMatchObject({ name: 'library.csv', size: 2 });
});

it.each([
  ['replaces invalid UTF-8 with U+FFFD', [0x61, 0xe9, 0x62], 'a\uFFFDb'],
  ['drops a byte order mark', [0xef, 0xbb, 0xbf, 0x61], 'a'],
])('%s', async (_name, bytes, expected) => {
  const file = await pickFileWithBytes(bytes);

  expect(await file?.readText()).toBe(expected);
});

it('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await createExpoFilePicker().pickFile()).toBeNull();
});
