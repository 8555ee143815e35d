import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { openAddBook, openEditBook } from '@test/journeys/add-book';
import { fillField, pressAsyncButton, pressButton } from '@test/user-actions';

async function openCoverSheet() {
  const app = await openEditBook(buildBook({ coverUri: 'covers/old.jpg' }));
  await app.services.files.writeText('covers/old.jpg', 'old photo');
  await pressButton('Change cover');
  return app;
}

it.each(['Take a photo', 'Choose a photo'])('stores a resized cover after "%s"', async (action) => {
  const { services, readLibrary } = await openAddBook('Manual');
  await fillField('Title', 'Salt Roads');
  await pressButton('Add cover');
  await pressAsyncButton(action);

  await pressAsyncButton('Save');

  const coverPath = String(readLibrary().books[0]?.coverUri);
  expect(coverPath).toMatch(/^covers\/[\w-]+\.jpg$/);
  expect(await services.files.readText(coverPath)).toBe('file:///cache/photo.jpg#600x900');
});

it('deletes the file of a replaced cover', async () => {
  const { services } = await openCoverSheet();
  await pressAsyncButton('Take a photo');

  await pressAsyncButton('Save');

  expect(services.files.list('covers')).toEqual([expect.not.stringContaining('old')]);
});

it('deletes the file of a removed cover', async () => {
  const { services, readLibrary } = await openCoverSheet();
  await pressButton('Remove cover');

  await pressAsyncButton('Save');

  expect(readLibrary().books).toMatchObject([{ coverUri: null }]);
  expect(services.files.list('covers')).toEqual([]);
});

it('stores no file for an abandoned photo', async () => {
  const { services } = await openCoverSheet();
  await pressAsyncButton('Take a photo');

  await pressButton('Close');
  await pressButton('Discard');

  expect(services.files.list('covers')).toEqual(['old.jpg']);
});

it('keeps only the old file when the book cannot be written', async () => {
  const { services } = await openCoverSheet();
  await pressAsyncButton('Take a photo');
  services.storage.failAfterWrites(0);

  await pressAsyncButton('Save');

  expect(services.files.list('covers')).toEqual(['old.jpg']);
});

it('keeps the old cover when the photo cannot be stored', async () => {
  const { services, readLibrary } = await openCoverSheet();
  await pressAsyncButton('Take a photo');
  services.files.failAfterWrites(0);

  await pressAsyncButton('Save');

  expect(screen.getByText("The cover didn't save")).toBeOnTheScreen();
  expect(readLibrary().books).toMatchObject([{ coverUri: 'covers/old.jpg' }]);
});

it('keeps the old cover when the camera is cancelled', async () => {
  const { services, readLibrary } = await openCoverSheet();
  services.photos.result = { status: 'cancelled' };
  await pressAsyncButton('Take a photo');

  await pressAsyncButton('Save');

  expect(readLibrary().books).toMatchObject([{ coverUri: 'covers/old.jpg' }]);
  expect(services.files.list('covers')).toEqual(['old.jpg']);
});

it('links to the settings when the camera is denied', async () => {
  const { services } = await openCoverSheet();
  services.photos.result = { status: 'permissionDenied' };
  await pressAsyncButton('Take a photo');

  await pressButton('Settings');

  expect(services.openSettings).toHaveBeenCalledTimes(1);
});
