import { readdirSync } from 'node:fs';

import { createEmptyStore, importText } from '@dev/import/import-text';
import { previewImport } from '@dev/import/preview-import';
import { getFixturePath, readFixtureText } from '@test/read-fixture';

import { IMPORT_ERROR_TEXTS } from '../import-error-texts';

const ACCEPTED_FILE_NAMES = readdirSync(getFixturePath('import')).filter(
  (fileName) => /\.[ct]sv$/.test(fileName) && !fileName.startsWith('error-'),
);

function readExpectedResult(fileName: string) {
  return JSON.parse(readFixtureText(`import/${fileName.replace(/\.\w+$/, '.expected.json')}`));
}

it.each(ACCEPTED_FILE_NAMES)('imports %s', (fileName) => {
  const preview = previewImport(readFixtureText(`import/${fileName}`));

  expect(preview).toEqual({ ...readExpectedResult(fileName), warnings: expect.any(Array) });
});

it.each(ACCEPTED_FILE_NAMES)('adds nothing when %s is imported again', (fileName) => {
  const store = createEmptyStore();
  const text = readFixtureText(`import/${fileName}`);
  importText(store, text);

  const result = importText(store, text);

  expect(result).toMatchObject({ addedBookIds: [], addedRecordIds: [] });
});

describe.each([
  ['error-missing-title-column.csv', 'noTitleColumn'],
  ['error-no-book-rows.csv', 'noBookRows'],
] as const)('%s', (fileName, code) => {
  it(`is rejected with the code ${code}`, () => {
    const text = readFixtureText(`import/${fileName}`);

    expect(() => previewImport(text)).toThrow(expect.objectContaining({ code }));
  });

  it('has an error title that names the cause', () => {
    expect(IMPORT_ERROR_TEXTS[code].title).toContain(readExpectedResult(fileName).error);
  });
});
