import { DEFAULT_RECORDS } from '@/domain/library-records';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

import { SCHEMA_VERSION_KEY } from './storage-keys';

/** A migration must be idempotent, because an interrupted one runs again at the next launch. */
type Migration = (storage: KeyValueStorage) => void;

/** The migration at index `i` converts schema version `i + 1` to `i + 2`. Append only. */
const MIGRATIONS: readonly Migration[] = [];

export class NewerSchemaError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored schemaVersion ${storedVersion} exceeds supported version ${supportedVersion}`);
    this.name = 'NewerSchemaError';
  }
}

/** @throws NewerSchemaError, before any write, when a later release wrote the data. */
export function migrateStorage(storage: KeyValueStorage, migrations = MIGRATIONS): void {
  const supportedVersion = migrations.length + 1;
  const storedVersion = readSchemaVersion(storage) ?? initializeStorage(storage);
  if (storedVersion > supportedVersion) throw new NewerSchemaError(storedVersion, supportedVersion);

  migrations.slice(storedVersion - 1).forEach((applyMigration, index) => {
    applyMigration(storage);
    storage.set(SCHEMA_VERSION_KEY, String(storedVersion + index + 1));
  });
}

function readSchemaVersion(storage: KeyValueStorage): number | null {
  const version = Number(storage.getString(SCHEMA_VERSION_KEY));
  return Number.isInteger(version) && version >= 1 ? version : null;
}

/** Marks unversioned storage as version 1, which it returns. */
function initializeStorage(storage: KeyValueStorage): number {
  storage.set(SCHEMA_VERSION_KEY, '1');
  // MMKV overwrites an instance with a single key in place, which is not crash-safe.
  if (storage.getString('shelves') === undefined) {
    storage.set('shelves', JSON.stringify(DEFAULT_RECORDS.shelves));
  }
  return 1;
}
