import { screen } from '@testing-library/react-native';

import { buildBook } from '../builders/book';
import { pickImportFile } from '../journeys/transfer';
import { renderApp } from '../render-app';
import { pressButton } from '../user-actions';

const FIVE_ROWS = `Title,Author,ISBN13,Exclusive Shelf
Middlemarch,George Eliot,"=""9780767033954""",read
The Salt Roads: A Novel,Nneka Okoye,"=""9780000000017""",read
Stoner,John Williams,"=""""",to-read
Beloved,Toni Morrison,"=""9780889198524""",currently-reading
Emma,Jane Austen,"=""9780811594578""",to-read`;

it('adds four of five rows and skips the one with an existing ISBN', async () => {
  const { services, readLibrary } = await renderApp({
    books: [buildBook({ isbn13: '9780000000017' })],
  });
  await pickImportFile(services, FIVE_ROWS);

  await pressButton('Import 5 rows');

  expect(await screen.findByLabelText('4 added')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 skipped')).toBeOnTheScreen();
  expect(readLibrary().books).toHaveLength(5);
});
