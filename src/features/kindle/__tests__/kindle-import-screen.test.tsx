import { screen } from '@testing-library/react-native';

import { buildClippingsFile } from '@test/builders/clippings';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl, selectTab } from '@test/user-actions';

const FILE_TEXT = buildClippingsFile({}, { position: 'Your Bookmark on page 9', text: '' });

async function chooseFile() {
  await pressButton('Import and export');
  await pressButton('Kindle highlights');
  await pressButton('Choose file');
}

async function previewFile(fileText = FILE_TEXT, size?: number) {
  const app = await renderApp();
  app.services.filePicker.setFile('My Clippings.txt', fileText, size);
  await selectTab('Quotes');
  await chooseFile();
  return app;
}

it('previews without saving', async () => {
  const { readLibrary } = await previewFile();

  expect(await screen.findByText('Skipped: 1 bookmark.')).toBeOnTheScreen();
  expect(readLibrary().books).toEqual([]);
});

it('creates the book with its highlights', async () => {
  const { readLibrary } = await previewFile();

  await pressButton('Import');

  expect(readLibrary().books).toMatchObject([
    {
      title: 'Jane Eyre',
      authors: ['Charlotte Brontë'],
      quotes: [{ text: 'I am no bird.', page: 4 }],
    },
  ]);
});

it('creates books as not owned by default', async () => {
  const { readLibrary } = await previewFile();

  await pressButton('Import');

  expect(readLibrary().books).toMatchObject([{ owned: false }]);
});

it('creates books as owned when the reader chooses that', async () => {
  const { readLibrary } = await previewFile();
  await pressControl('radio', 'I own them');

  await pressButton('Import');

  expect(readLibrary().books).toMatchObject([{ owned: true }]);
});

it('shows the badge that the import earns', async () => {
  await previewFile();
  await pressControl('radio', 'Finished, no date');

  await pressButton('Import');

  expect(await screen.findByText('Badge earned')).toBeOnTheScreen();
});

it('finds nothing new in a second import', async () => {
  await previewFile();
  await pressButton('Import');

  await chooseFile();

  expect(await screen.findByText('Nothing new in this file')).toBeOnTheScreen();
});

it('rejects another kind of file', async () => {
  await previewFile('Title,Author\nEmma,Jane Austen');

  expect(await screen.findByText('This file has no Kindle highlights')).toBeOnTheScreen();
});

it('rejects a file over the size limit without reading it', async () => {
  const { services } = await previewFile(FILE_TEXT, 11 * 1024 * 1024);

  expect(await screen.findByText('This file is over 10 MB')).toBeOnTheScreen();
  expect(services.filePicker.readCount).toBe(0);
});
