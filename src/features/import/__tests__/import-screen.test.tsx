import { fireEvent, screen } from '@testing-library/react-native';

import { pickImportFile } from '@test/journeys/transfer';
import { readFixtureBytes } from '@test/read-fixture';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

async function renderPreview(content: string | Uint8Array, size?: number) {
  const app = await renderApp();
  await pickImportFile(app.services, content, size);
  return app;
}

async function runImport() {
  await pressButton(/^Import [\d,]+ rows?$/);
  await screen.findByRole('button', { name: 'Go to my shelf' });
}

function buildTaggedCsv(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => `Book ${index},tag ${index}`);
  return ['Title,Tags', ...rows].join('\n');
}

describe('picking a file', () => {
  it('rejects one over 5 MB without reading it', async () => {
    const { services } = await renderPreview('Title\nEmma', 6_000_000);

    expect(await screen.findByText('This file is over 5 MB')).toBeOnTheScreen();
    expect(services.filePicker.readCount).toBe(0);
  });

  it.each([
    ['This file has more than 10,000 rows', buildTaggedCsv(10_001)],
    ["This file isn't a table", '%PDF-1.7'],
  ])('shows "%s"', async (expectedText, content) => {
    await renderPreview(content);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('shows the service and row count', async () => {
    await renderPreview(readFixtureBytes('import/storygraph.csv'));

    expect(await screen.findByText('8 rows · export.csv')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'StoryGraph' })).toBeOnTheScreen();
  });

  it('shows the detected columns', async () => {
    await renderPreview(readFixtureBytes('import/storygraph.csv'));

    expect(await screen.findByRole('button', { name: 'Rating: Star Rating' })).toBeOnTheScreen();
  });

  it('shows the first rows', async () => {
    await renderPreview(readFixtureBytes('import/storygraph.csv'));

    expect(await screen.findByText('Finished 5 Aug 2023')).toBeOnTheScreen();
  });

  it('adds no book', async () => {
    const { readLibrary } = await renderPreview(readFixtureBytes('import/storygraph.csv'));

    await screen.findByText('8 rows · export.csv');

    expect(readLibrary().books).toEqual([]);
  });

  it('stays when the reader cancels changing the file', async () => {
    const { services } = await renderPreview('Title\nEmma');
    await screen.findByText('1 row · export.csv');
    services.filePicker.file = null;

    await pressButton('Change file');

    expect(await screen.findByText('1 row · export.csv')).toBeOnTheScreen();
  });

  it('lets the reader choose the title column', async () => {
    const { readLibrary } = await renderPreview('Titel,Autor\nMomo,Michael Ende');

    await pressButton('Title: Choose');
    await pressControl('radio', 'Titel');
    await runImport();

    expect(readLibrary().books).toMatchObject([{ title: 'Momo' }]);
  });

  it('disables Import while the date order is ambiguous', async () => {
    await renderPreview('Title,Date Read\nEmma,3/4/2024');

    expect(await screen.findByRole('button', { name: 'Import 1 row' })).toBeDisabled();
  });

  it.each([
    ['Day first', 'Title,Date Read\nEmma,3/4/2024', { finishedAt: '2024-04-03' }],
    ['Wishlist', 'Title,Status\nEmma,to-read', { status: 'wishlist' }],
    ["I don't", 'Title,Status\nEmma,read', { owned: false }],
  ])('applies the answer "%s"', async (answer, content, expectedFields) => {
    const { readLibrary } = await renderPreview(content);

    await pressControl('radio', answer);
    await runImport();

    expect(readLibrary().books).toMatchObject([expectedFields]);
  });

  it('shows how many books the file marks as owned', async () => {
    await renderPreview('Title,Owned Copies\nEmma,1\nKim,0');

    expect(await screen.findByRole('radio', { name: 'As in the file (1 of 2)' })).toBeChecked();
  });

  it.each([
    ['I own them', [true, true]],
    ["I don't", [false, false]],
  ])('overrides the ownership column with "%s"', async (answer, expectedValues) => {
    const { readLibrary } = await renderPreview('Title,Owned Copies\nEmma,1\nKim,0');

    await pressControl('radio', answer);
    await runImport();

    expect(readLibrary().books.map(({ owned }) => owned)).toEqual(expectedValues);
  });

  it('maps an unknown shelf to a status', async () => {
    const { readLibrary } = await renderPreview('Title,Status\nEmma,gave-up');

    await pressButton('gave-up (1): Automatic');
    await pressControl('radio', 'Did not finish');
    await runImport();

    expect(readLibrary().books).toMatchObject([{ status: 'dnf' }]);
  });

  it('limits hundreds of tags to 20 shelves', async () => {
    await renderPreview(buildTaggedCsv(300));

    expect(await screen.findByText('20 shelves on your Shelf tab')).toBeOnTheScreen();
    expect(screen.getByText("280 other tags are kept in the books' notes.")).toBeOnTheScreen();
  });

  it('advises CSV UTF-8 for a file in another encoding', async () => {
    await renderPreview(new Uint8Array(Buffer.from('Title\nLes Misérables', 'latin1')));

    expect(await screen.findByText(/“CSV UTF-8” and choose it again/)).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows progress', async () => {
    await renderPreview(buildTaggedCsv(3000));

    await pressButton('Import 3,000 rows');

    expect(await screen.findByRole('progressbar', { name: 'Import progress' })).toBeOnTheScreen();
  });

  it('adds each book once after a double tap', async () => {
    const { readLibrary } = await renderPreview(buildTaggedCsv(600));
    const button = await screen.findByRole('button', { name: 'Import 600 rows' });

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByLabelText('600 added')).toBeOnTheScreen();
    expect(readLibrary().books).toHaveLength(600);
  });

  it.each([
    ['Failed, 1', 'Row 4', 'It has no title'],
    ['Skipped, 1', 'Row 3', 'The same book as row 2'],
    ['Warnings, 1', 'Row 2', "Pages: “many” isn't a number of pages"],
  ])('lists the row and reason under "%s"', async (tabName, expectedRow, expectedReason) => {
    await renderPreview('Title,Pages\nEmma,many\nEMMA,\n,12');
    await runImport();

    await pressControl('tab', tabName);

    expect(screen.getByText(expectedRow)).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('shows the earned badges together', async () => {
    await renderPreview('Title,Status,Pages\nWar and Peace,read,1225');

    await runImport();

    expect(screen.getByText('2 badges earned')).toBeOnTheScreen();
  });

  it('removes the books on Undo', async () => {
    const { readLibrary } = await renderPreview('Title\nEmma');
    await runImport();

    await pressButton('Undo');

    expect(await screen.findByText('Import undone')).toBeOnTheScreen();
    expect(readLibrary().books).toEqual([]);
  });

  it('shows how many books a full disk left out', async () => {
    const { services } = await renderPreview('Title\nEmma\nKim\nStoner');
    services.storage.failAfterWrites(1);

    await runImport();

    expect(screen.getByText("2 books didn't save")).toBeOnTheScreen();
  });

  it("keeps the reader's answers for a retry", async () => {
    const { services } = await renderPreview('Title,Status\nEmma,to-read');
    await pressControl('radio', 'Wishlist');
    services.storage.failAfterWrites(0);
    await runImport();

    await pressButton('Try again');

    expect(await screen.findByRole('radio', { name: 'Wishlist' })).toBeChecked();
  });
});
