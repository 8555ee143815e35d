import { extractTextFromImage } from 'expo-text-extractor';

import { createExpoTextRecognizer } from '../expo-text-recognizer';

jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));

it.each([
  ['splits blocks into lines', ['The tide\nkeeps', 'a ledger'], ['The tide', 'keeps', 'a ledger']],
  ['trims lines', [' The tide '], ['The tide']],
  ['drops blank lines', [' \n'], []],
])('%s', async (_name, blocks, expected) => {
  jest.mocked(extractTextFromImage).mockResolvedValue(blocks);

  expect(await createExpoTextRecognizer().recognizeLines('file:///page.jpg')).toEqual(expected);
});
