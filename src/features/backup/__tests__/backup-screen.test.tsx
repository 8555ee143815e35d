import { screen } from '@testing-library/react-native';

import { packArchive, unpackArchive } from '@/domain/backup/backup-archive';
import { MS_PER_MINUTE } from '@/domain/local-date';
import { buildArchive } from '@test/builders/backup';
import { buildBook, buildQuote } from '@test/builders/book';
import { advanceTime } from '@test/device-events';
import { openBackupScreen, pickBackupFile } from '@test/journeys/transfer';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const CURRENT_BOOKS = [buildBook()];
const BACKUP_BOOKS = [buildBook({ title: 'Emma' }), buildBook({ title: 'Kim' })];
const BACKUP_BYTES = packArchive(buildArchive({ books: BACKUP_BOOKS }));

describe('export', () => {
  it('shows the time of a confirmed backup', async () => {
    await renderApp({ books: CURRENT_BOOKS });
    await openBackupScreen();

    await pressButton('Save a full backup');
    await pressButton('I saved it');

    expect(await screen.findByText('Last backup: Today, 15:00')).toBeOnTheScreen();
  });

  it('shares a full backup', async () => {
    const { services } = await renderApp({ books: CURRENT_BOOKS });
    await openBackupScreen();

    await pressButton('Save a full backup');
    await screen.findByText('Did you save the file?');

    const bytes = services.shareSheet.sharedFiles[0]?.content as Uint8Array;
    expect(unpackArchive(bytes).backup.books).toEqual(CURRENT_BOOKS);
  });

  it('records no backup when the reader did not save the file', async () => {
    const { readLibrary } = await renderApp({ books: CURRENT_BOOKS });
    await openBackupScreen();
    await pressButton('Save a full backup');

    await pressButton('Not yet');

    expect(readLibrary().lastExportedAt).toBeNull();
  });

  it('records no backup when sharing fails', async () => {
    const { services, readLibrary } = await renderApp({ books: CURRENT_BOOKS });
    jest.spyOn(services.shareSheet, 'shareFile').mockRejectedValue(new Error('No space left'));
    await openBackupScreen();

    await pressButton('Save a full backup');

    expect(await screen.findByText("The backup wasn't saved")).toBeOnTheScreen();
    expect(readLibrary().lastExportedAt).toBeNull();
  });

  it('names a corrupt book that would make the backup unrestorable', async () => {
    await renderApp({ books: [buildBook({ updatedAt: 'garbled' })] });
    await openBackupScreen();

    await pressButton('Save a full backup');

    expect(await screen.findByText(/The record of “Salt Roads” is damaged/)).toBeOnTheScreen();
  });

  it('shares the quotes and notes as Markdown', async () => {
    const { services } = await renderApp({ books: [buildBook({ quotes: [buildQuote()] })] });
    await openBackupScreen();

    await pressButton('Quotes and notes');

    expect(services.shareSheet.sharedFiles).toMatchObject([{ mimeType: 'text/markdown' }]);
  });

  it('shares the books as CSV', async () => {
    const { services } = await renderApp({ books: CURRENT_BOOKS });
    await openBackupScreen();

    await pressButton('Books as CSV');
    await advanceTime(0);

    expect(services.shareSheet.sharedFiles).toMatchObject([
      { name: 'foxleaf-library-2026-10-09.csv', content: expect.stringContaining('Salt Roads') },
    ]);
  });
});

describe('restore', () => {
  it('shows what a backup holds before it changes anything', async () => {
    const { services, readLibrary } = await renderApp({ books: CURRENT_BOOKS });

    await pickBackupFile(services, BACKUP_BYTES);

    expect(await screen.findByLabelText('Books: 1 now, 2 in the backup')).toBeOnTheScreen();
    expect(readLibrary().books).toEqual(CURRENT_BOOKS);
  });

  it('replaces the library after confirmation', async () => {
    const { services, readLibrary } = await renderApp({ books: CURRENT_BOOKS });
    await pickBackupFile(services, BACKUP_BYTES);

    await pressButton('Restore library');

    expect(await screen.findByText('Library restored')).toBeOnTheScreen();
    expect(readLibrary().books).toEqual(BACKUP_BOOKS);
  });

  it('goes back to the library that a restore replaced', async () => {
    const { services, readLibrary } = await renderApp({ books: CURRENT_BOOKS });
    await pickBackupFile(services, BACKUP_BYTES);
    await pressButton('Restore library');

    await pressButton(/before a restore$/);
    await pressButton('Restore library');

    expect(await screen.findByText('It has 1 book.')).toBeOnTheScreen();
    expect(readLibrary().books).toEqual(CURRENT_BOOKS);
  });

  it.each([
    ['This backup is damaged', BACKUP_BYTES.slice(0, 200)],
    ["This isn't a Foxleaf backup", 'Title,Author'],
  ])('shows "%s" and changes nothing', async (expectedText, content) => {
    const { services, readLibrary } = await renderApp({ books: CURRENT_BOOKS });

    await pickBackupFile(services, content);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(readLibrary().books).toEqual(CURRENT_BOOKS);
  });

  it('rejects an oversized file without reading it', async () => {
    const { services } = await renderApp();

    await pickBackupFile(services, BACKUP_BYTES, 2 ** 30);

    expect(await screen.findByText('This file holds over 250 MB')).toBeOnTheScreen();
    expect(services.filePicker.readCount).toBe(0);
  });

  it('replaces the sheet with the recovery screen when a restore is incomplete', async () => {
    const { services } = await renderApp({ books: CURRENT_BOOKS });
    await pickBackupFile(services, BACKUP_BYTES);
    services.storage.failAfterWrites(3);

    await pressButton('Restore library');

    expect(await screen.findByText('Recover your library')).toBeOnTheScreen();
    expect(screen.queryByText('Restore this backup?')).not.toBeOnTheScreen();
  });

  it('completes an interrupted restore at the next launch', async () => {
    const { services, readLibrary, restartApp } = await renderApp({ books: CURRENT_BOOKS });
    await pickBackupFile(services, BACKUP_BYTES);
    services.storage.failAfterWrites(3);
    await pressButton('Restore library');
    await screen.findByText("Your restore isn't finished");
    services.storage.failAfterWrites(Infinity);

    await restartApp(MS_PER_MINUTE);

    expect(readLibrary().books).toEqual(BACKUP_BOOKS);
  });

  it('shows an error at launch when an interrupted restore still cannot finish', async () => {
    const { services, restartApp } = await renderApp({ books: CURRENT_BOOKS });
    await pickBackupFile(services, BACKUP_BYTES);
    services.storage.failAfterWrites(3);
    await pressButton('Restore library');
    await screen.findByText("Your restore isn't finished");

    await restartApp(MS_PER_MINUTE);

    expect(await screen.findByText("Your restore isn't finished")).toBeOnTheScreen();
  });
});
