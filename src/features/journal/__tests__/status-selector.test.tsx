import { screen, within } from '@testing-library/react-native';

import { buildSession } from '@test/builders/book';
import { renderJournal } from '@test/journeys/journal';
import { pressButton } from '@test/user-actions';

async function selectStatusAction(name: string) {
  await pressButton(/^Status: /);
  await pressButton(name);
}

it.each([
  ['wishlist', ['TBR', 'Reading', 'Finished']],
  ['tbr', ['Reading', 'Mark finished']],
  ['reading', ['Finished', 'Did not finish', 'TBR']],
  ['finished', ['TBR', 'Read again']],
  ['dnf', ['TBR', 'Resume', 'Read again', 'Mark finished']],
] as const)('offers a %s book exactly %j', async (status, expectedLabels) => {
  await renderJournal({ status });

  await pressButton(/^Status: /);

  const buttons = within(screen.getByLabelText('Change status')).getAllByRole('button');
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual([
    'Dismiss',
    ...expectedLabels,
  ]);
});

it('saves a move', async () => {
  const { readBook } = await renderJournal();

  await selectStatusAction('Reading');

  expect(readBook()?.status).toBe('reading');
});

it('undoes a move', async () => {
  const { readBook } = await renderJournal({ status: 'wishlist' });
  await selectStatusAction('Reading');

  await pressButton('Undo');

  expect(readBook()).toMatchObject({ status: 'wishlist', owned: false, readThroughs: [] });
});

it('keeps the earlier finish on Read again', async () => {
  const { readBook } = await renderJournal({ status: 'finished' });

  await selectStatusAction('Read again');

  expect(readBook()?.readThroughs).toMatchObject([
    { outcome: 'finished' },
    { outcome: 'inProgress' },
  ]);
});

it('continues from the last page on Resume', async () => {
  await renderJournal({ status: 'dnf', sessions: [buildSession({ endPage: 70 })] });

  await selectStatusAction('Resume');

  expect(screen.getByRole('button', { name: 'Status: Reading' })).toBeOnTheScreen();
  expect(screen.getByText('Page 70 of 320')).toBeOnTheScreen();
});

it('leaves startedOn null when a TBR book is finished', async () => {
  const { readBook } = await renderJournal({ pageCount: null });

  await selectStatusAction('Mark finished');

  expect(readBook()?.readThroughs).toMatchObject([{ outcome: 'finished', startedOn: null }]);
});

it('starts an abandoned book afresh from TBR with Read again', async () => {
  const { readBook } = await renderJournal({ status: 'dnf' });
  await selectStatusAction('TBR');

  await selectStatusAction('Read again');

  expect(readBook().readThroughs).toMatchObject([{ outcome: 'dnf' }, { outcome: 'inProgress' }]);
});

it('returns a finished book from TBR without adding a read', async () => {
  const { readBook } = await renderJournal({ status: 'finished' });
  await selectStatusAction('TBR');

  await selectStatusAction('Mark finished');

  expect(readBook()).toMatchObject({ status: 'finished', readThroughs: [{ outcome: 'finished' }] });
});

it('reports a failed write and keeps the status', async () => {
  const { services } = await renderJournal();
  services.storage.failAfterWrites(0);

  await selectStatusAction('Reading');

  expect(screen.getByText("That didn't save")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Status: TBR' })).toBeOnTheScreen();
});
