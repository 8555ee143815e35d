import { File } from 'expo-file-system';

import { FakeFiles } from '@test/fakes/fake-files';

import { createExpoFiles } from '../expo-files';

afterEach(() => {
  jest.restoreAllMocks();
  createExpoFiles().delete('backups');
});

describe.each([
  ['the adapter', createExpoFiles],
  ['the fake', () => new FakeFiles()],
])('%s', (_name, createFiles) => {
  it('replaces an existing file', async () => {
    const files = createFiles();
    await files.writeText('backups/a.json', 'old');

    await files.writeText('backups/a.json', 'new');

    expect(await files.readText('backups/a.json')).toBe('new');
  });

  it('lists the files of a directory in order', async () => {
    const files = createFiles();
    await files.writeText('backups/b.json', '{}');
    await files.writeText('backups/a.json', '{}');
    await files.writeText('backups/nested/c.json', '{}');

    expect(files.list('backups')).toEqual(['a.json', 'b.json']);
  });

  it('lists nothing in a missing directory', () => {
    expect(createFiles().list('backups')).toEqual([]);
  });

  it.each(['backups/a.json', 'backups'])('deletes %s', async (path) => {
    const files = createFiles();
    await files.writeText('backups/a.json', '{}');

    files.delete(path);

    expect(files.exists('backups/a.json')).toBe(false);
  });
});

describe('a failed write', () => {
  async function failOverwrite() {
    const files = createExpoFiles();
    await files.writeText('backups/a.json', 'old');
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left');
    });
    await expect(files.writeText('backups/a.json', 'new')).rejects.toThrow('No space left');
    return files;
  }

  it('keeps the previous content', async () => {
    const files = await failOverwrite();

    expect(await files.readText('backups/a.json')).toBe('old');
  });

  it('adds no file to the listing', async () => {
    const files = await failOverwrite();

    expect(files.list('backups')).toEqual(['a.json']);
  });
});
