import { convertHeaderToRow, readTable } from '../read-table';

function readCells(text: string) {
  return readTable(text).rows.map(({ cells }) => cells);
}

function buildCsv(rowCount: number) {
  return `Title,Author\n${'Emma,Jane Austen\n'.repeat(rowCount)}`;
}

it.each([
  ['semicolons', 'Title;Author\nEmma;Jane Austen'],
  ['tabs', 'Title\tAuthor\nEmma\tJane Austen'],
  ['vertical bars', 'Title|Author\nEmma|Jane Austen'],
  ['a separator hint', 'sep=;\nTitle;Author\nEmma;Jane Austen'],
  ['a title row with another separator', 'Books, 2024\n\nTitle;Author\nEmma;Jane Austen'],
  ['carriage returns', 'Title,Author\rEmma,Jane Austen\r'],
  ['empty rows', '\n\nTitle,Author\n,\n\nEmma,Jane Austen\n , \n'],
  ['a repeated header', 'Title,Author\nEmma,Jane Austen\nTitle,Author'],
  ['Markdown fences', '```csv\nTitle,Author\nEmma,Jane Austen\n```'],
])('reads a file with %s', (_description, text) => {
  expect(readCells(text)).toEqual([['Emma', 'Jane Austen']]);
});

it('keeps the commas in a file with one column', () => {
  expect(readCells('Title\nGirl, Woman, Other')).toEqual([['Girl, Woman, Other']]);
});

it('splits a row that a spreadsheet saved as one quoted cell', () => {
  const text = 'Title,Author,Pages,Rating,Status\n"Emma,""Austen, Jane"",474,4,read"';

  expect(readCells(text)).toEqual([['Emma', 'Austen, Jane', '474', '4', 'read']]);
});

it.each([
  ['as exported', 'Book Id\tTitle\tPrimary Author\n1\t"A" Is for Alibi\tGrafton, Sue'],
  ['saved again', 'Book Id\tTitle\tPrimary Author\n1\t"""A"" Is for Alibi"\t"Grafton, Sue"'],
])("reads the quotation marks of LibraryThing's tab-separated file %s", (_description, text) => {
  expect(readCells(text)).toEqual([['1', '"A" Is for Alibi', 'Grafton, Sue']]);
});

it('numbers rows as a spreadsheet does', () => {
  const { rows } = readTable('My books\nTitle,Review\nEmma,"One\nTwo"\n\nStoner,');

  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([3, 5]);
});

it('treats the first line of a file without column names as a book on request', () => {
  const { rows } = convertHeaderToRow(readTable('Emma,Jane Austen\nStoner,John Williams'));

  expect(rows.map(({ cells }) => cells[0])).toEqual(['Emma', 'Stoner']);
});

it('accepts 10,000 rows', () => {
  expect(readTable(buildCsv(10_000)).rows).toHaveLength(10_000);
});

it('rejects 10,001 rows', () => {
  expect(() => readTable(buildCsv(10_001))).toThrow(
    expect.objectContaining({ code: 'tooManyRows' }),
  );
});

it.each([
  ['JSON', '[\n{"title": "Emma", "author": "Jane Austen"},\n{"title": "Kim", "author": ""}]'],
  ['HTML', '<!doctype html>\n<title>Sign in</title>'],
  ['a workbook', 'PK\u0003\u0004\0\0,a\nb,c'],
  ['prose', 'Dear reader,\nThese are my books.\nI hope that you like them.'],
])('rejects %s as not a table', (_description, text) => {
  expect(() => readTable(text)).toThrow(expect.objectContaining({ code: 'notTable' }));
});

it('rejects an unclosed quotation mark and names its row', () => {
  const text = 'Title,Author\nEmma,Jane Austen\n"Stoner,John Williams\nKim,Rudyard Kipling';

  expect(() => readTable(text)).toThrow(
    expect.objectContaining({ code: 'unbalancedQuote', rowNumber: 3 }),
  );
});
