import { strFromU8, strToU8, unzipSync, type Zippable, zipSync } from 'fflate';

import { buildArchive } from '@test/builders/backup';
import { buildBook } from '@test/builders/book';
import { buildEntitlement } from '@test/builders/entitlement';

import { parseBackup } from '../backup';
import { packArchive, unpackArchive } from '../backup-archive';

const COVER_PATH = 'covers/salt-roads.jpg';
const ARCHIVE = buildArchive(
  { books: [buildBook({ coverUri: COVER_PATH })] },
  { [COVER_PATH]: new Uint8Array([1, 2, 3]) },
);

function replaceEntries(entries: Zippable) {
  return zipSync({ ...unzipSync(packArchive(ARCHIVE)), ...entries });
}

function serializeBackup(overrides: object) {
  return JSON.stringify({ ...ARCHIVE.backup, ...overrides });
}

/** Overwrites the uncompressed size in the first entry of the ZIP central directory. */
function declareLibrarySize(bytes: Uint8Array, byteCount: number) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(byteCount, buffer.indexOf('PK\u0001\u0002') + 24);
  return new Uint8Array(buffer);
}

it('unpacks the records and covers that it packed', () => {
  expect(unpackArchive(packArchive(ARCHIVE))).toEqual(ARCHIVE);
});

it('holds no entitlement or share link', () => {
  const entries = unzipSync(packArchive(buildArchive({ entitlement: buildEntitlement() })));

  expect(strFromU8(entries['library.json']!)).not.toMatch(/entitlement|purchasedAt|shareLinks/);
});

it.each([
  ['a CSV file', strToU8('Title,Author\nEmma,Jane Austen'), 'notBackup'],
  ['an empty file', new Uint8Array(), 'notBackup'],
  ["another app's archive", zipSync({ 'books.json': strToU8('[]') }), 'notBackup'],
  ["another app's library.json", zipSync({ 'library.json': strToU8('{}') }), 'notBackup'],
  ['a truncated archive', packArchive(ARCHIVE).slice(0, -30), 'corrupt'],
  ['an altered cover', replaceEntries({ [COVER_PATH]: new Uint8Array([1, 2, 4]) }), 'corrupt'],
  [
    'a newer version',
    replaceEntries({ 'library.json': strToU8(serializeBackup({ version: 2 })) }),
    'newerVersion',
  ],
  [
    'an entry that inflates to 1 GB',
    declareLibrarySize(
      replaceEntries({ 'library.json': [new Uint8Array(2 ** 20), { level: 0 }] }),
      2 ** 30,
    ),
    'tooLarge',
  ],
])('rejects %s', (_description, bytes, expectedCode) => {
  expect(() => unpackArchive(bytes)).toThrow(expect.objectContaining({ code: expectedCode }));
});

it('extracts no entry that a book does not name', () => {
  const bytes = replaceEntries({ 'covers/../mmkv/foxleaf': strToU8('overwritten') });

  expect(Object.keys(unpackArchive(bytes).covers)).toEqual([COVER_PATH]);
});

it.each([
  'covers/../mmkv/foxleaf',
  'covers/..',
  'covers/',
  'backups',
  '/covers/a.jpg',
  'covers/%2e%2e',
  '',
])('rejects the coverUri "%s"', (coverUri) => {
  const text = serializeBackup({ books: [buildBook({ coverUri })] });

  expect(() => parseBackup(text)).toThrow(expect.objectContaining({ code: 'corrupt' }));
});

it.each([
  ['an invalid last book', { books: [buildBook(), buildBook({ rating: 9 })] }],
  ['a repeated book id', { books: [buildBook({ id: 'a' }), buildBook({ id: 'a' })] }],
  ['no system shelves', { records: { ...ARCHIVE.backup.records, shelves: [] } }],
])('rejects a backup with %s', (_description, overrides) => {
  expect(() => parseBackup(serializeBackup(overrides))).toThrow(
    expect.objectContaining({ code: 'corrupt' }),
  );
});

it('packs no archive that could not be restored', () => {
  expect(() => packArchive(buildArchive({ books: [buildBook({ rating: 9 })] }))).toThrow(
    expect.objectContaining({ code: 'corrupt' }),
  );
});
