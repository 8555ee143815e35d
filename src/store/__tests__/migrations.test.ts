import { MemoryStorage } from '@dev/stand-ins/memory-storage';

import { migrateStorage, NewerSchemaError } from '../migrations';

function createStorageAtVersion(version: number) {
  const storage = new MemoryStorage();
  storage.set('schemaVersion', String(version));
  return storage;
}

it('writes schemaVersion first, and then a second key, to empty storage', () => {
  const storage = new MemoryStorage();

  migrateStorage(storage);

  expect(storage.getAllKeys()).toEqual(['schemaVersion', 'shelves']);
});

it('runs only the migrations after the stored version, in order', () => {
  const targetVersions: number[] = [];
  const migrations = [2, 3, 4].map((version) => () => targetVersions.push(version));

  migrateStorage(createStorageAtVersion(2), migrations);

  expect(targetVersions).toEqual([3, 4]);
});

it('records each completed migration, so that a launch resumes at the failed one', () => {
  const storage = createStorageAtVersion(1);
  const failMigration = () => {
    throw new Error('Migration interrupted');
  };

  expect(() => migrateStorage(storage, [jest.fn(), failMigration])).toThrow('interrupted');
  expect(storage.getString('schemaVersion')).toBe('2');
});

it('rejects data of a newer version without writing', () => {
  const storage = createStorageAtVersion(99);
  storage.failAfterWrites(0);

  expect(() => migrateStorage(storage)).toThrow(NewerSchemaError);
});
