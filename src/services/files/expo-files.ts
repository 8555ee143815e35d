import { Directory, File, Paths } from 'expo-file-system';

import { createTaskQueue } from '../create-task-queue';
import type { Files } from './files';

const TEMPORARY_SUFFIX = '.partial';

function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareDestination(path: string): File {
  const file = getFile(path);
  if (!file.parentDirectory.exists) file.parentDirectory.create({ intermediates: true });
  return file;
}

function moveFile(source: File, destinationPath: string): Promise<void> {
  return source.move(prepareDestination(destinationPath), { overwrite: true });
}

async function writeAtomically(path: string, content: string | Uint8Array): Promise<void> {
  const temporaryFile = prepareDestination(path + TEMPORARY_SUFFIX);
  temporaryFile.create({ overwrite: true });
  temporaryFile.write(content);
  await moveFile(temporaryFile, path);
}

async function copyAtomically(sourceUri: string, path: string): Promise<void> {
  const temporaryFile = prepareDestination(path + TEMPORARY_SUFFIX);
  await new File(sourceUri).copy(temporaryFile, { overwrite: true });
  await moveFile(temporaryFile, path);
}

function deletePath(path: string): void {
  const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
  if (!exists) return;
  const entry = isDirectory ? new Directory(Paths.document, path) : getFile(path);
  entry.delete();
}

function listFileNames(directoryPath: string): string[] {
  const directory = new Directory(Paths.document, directoryPath);
  if (!directory.exists) return [];
  return directory
    .list()
    .filter((entry) => entry instanceof File && !entry.name.endsWith(TEMPORARY_SUFFIX))
    .map((file) => file.name)
    .sort();
}

export function createExpoFiles(): Files {
  // Concurrent writes to one path would share a temporary file.
  const enqueue = createTaskQueue();
  return {
    readText: (path) => getFile(path).text(),
    readBytes: (path) => getFile(path).bytes(),
    writeText: (path, text) => enqueue(() => writeAtomically(path, text)),
    writeBytes: (path, bytes) => enqueue(() => writeAtomically(path, bytes)),
    copyFromUri: (sourceUri, path) => enqueue(() => copyAtomically(sourceUri, path)),
    delete: deletePath,
    exists: (path) => getFile(path).exists,
    list: listFileNames,
    getUri: (path) => getFile(path).uri,
  };
}
