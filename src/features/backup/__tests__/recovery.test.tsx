import { screen } from '@testing-library/react-native';

import { MS_PER_DAY, MS_PER_MINUTE } from '@/domain/local-date';
import { getBookKey, getQuarantineKey } from '@/store/storage-keys';
import { buildBook } from '@test/builders/book';
import { advanceTime, suspendApp } from '@test/device-events';
import { pickImportFile } from '@test/journeys/transfer';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

import { listLocalBackups } from '../local-backups';

const BOOKS = [buildBook({ id: 'emma', title: 'Emma' }), buildBook({ id: 'kim', title: 'Kim' })];
const BACKUP_DELAY_MS = 6000;

async function renderBackedUpApp() {
  const app = await renderApp({ books: BOOKS });
  await advanceTime(BACKUP_DELAY_MS);
  return app;
}

async function renderAppWithMissingBook() {
  const app = await renderBackedUpApp();
  app.services.storage.remove(getBookKey('kim'));
  await app.restartApp(MS_PER_DAY);
  return app;
}

describe('daily backups', () => {
  it('saves one each day', async () => {
    const { services } = await renderBackedUpApp();

    await suspendApp(MS_PER_DAY);
    await advanceTime(BACKUP_DELAY_MS);

    expect(listLocalBackups(services.files)).toHaveLength(2);
  });

  it("updates today's when the app enters the background after a change", async () => {
    const { services } = await renderBackedUpApp();
    await pickImportFile(services, 'Title\nStoner');
    await pressButton('Import 1 row');
    await screen.findByLabelText('1 added');

    await suspendApp(MS_PER_MINUTE);

    expect(listLocalBackups(services.files)).toMatchObject([{ bookCount: 3 }]);
  });

  it('saves none while books are missing', async () => {
    const { services } = await renderAppWithMissingBook();

    await advanceTime(BACKUP_DELAY_MS);

    expect(listLocalBackups(services.files)).toMatchObject([{ bookCount: 2 }]);
  });
});

describe('recovery at launch', () => {
  it('restores a missing book from the latest backup', async () => {
    const { readLibrary } = await renderAppWithMissingBook();

    await pressButton('Restore the latest backup');
    await pressButton('Restore library');

    expect(await screen.findByRole('tab', { name: 'Profile' })).toBeOnTheScreen();
    expect(readLibrary().books).toEqual(BOOKS);
  });

  it('is offered for an unreadable record', async () => {
    const { services, restartApp } = await renderBackedUpApp();
    services.storage.set('goals', '[{"id":');

    await restartApp();

    expect(await screen.findByText("1 record can't be read")).toBeOnTheScreen();
  });

  it('is offered again until the reader decides', async () => {
    const { restartApp } = await renderAppWithMissingBook();
    await pressButton('Close');

    await restartApp();

    expect(await screen.findByText('1 book is missing')).toBeOnTheScreen();
  });

  it('is not offered again after the reader keeps the library', async () => {
    const { restartApp } = await renderAppWithMissingBook();
    await pressButton('Keep my library as it is');
    await pressButton('Carry on');

    await restartApp();
    await advanceTime(BACKUP_DELAY_MS);

    expect(screen.queryByText('Recover your library')).not.toBeOnTheScreen();
  });

  it('keeps the text of an unreadable book that the reader does not restore', async () => {
    const { services, restartApp } = await renderBackedUpApp();
    services.storage.set(getBookKey('kim'), '{"title":"Ki');
    await restartApp();

    await pressButton('Keep my library as it is');
    await pressButton('Carry on');
    await advanceTime(0);

    expect(services.storage.getString(getQuarantineKey(getBookKey('kim')))).toBe('{"title":"Ki');
  });
});
