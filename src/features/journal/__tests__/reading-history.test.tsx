import { screen } from '@testing-library/react-native';

import { parseLocalDate } from '@/domain/local-date';
import { buildReadThrough, buildSession } from '@test/builders/book';
import { renderJournal } from '@test/journeys/journal';
import { pressButton } from '@test/user-actions';

const FIRST_READ_THROUGH = buildReadThrough({
  id: 'first',
  outcome: 'finished',
  endedOn: '2021-05-01',
});
const SECOND_READ_THROUGH = buildReadThrough({
  outcome: 'finished',
  startedOn: '2026-09-02',
  endedOn: '2026-09-13',
});

function renderRereadBook() {
  return renderJournal({
    status: 'finished',
    readThroughs: [FIRST_READ_THROUGH, SECOND_READ_THROUGH],
    sessions: [buildSession()],
  });
}

async function openSecondReadThrough() {
  const app = await renderRereadBook();
  await pressButton('2 Sep – 13 Sep');

  async function pickDate(label: RegExp, date: string) {
    await pressButton(label);
    await app.services.dateTimePicker.selectDate(parseLocalDate(date));
  }
  return { ...app, pickDate };
}

it.each(['1 May 2021', 'Finished in 12 days', 'Read twice'])(
  'shows "%s" for a re-read book',
  async (expectedText) => {
    await renderRereadBook();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('moves finishedAt with the finish date', async () => {
  const { readBook, pickDate } = await openSecondReadThrough();
  await pickDate(/^Finish date/, '2026-09-20');

  await pressButton('Save');

  expect(readBook()?.finishedAt).toBe('2026-09-20');
});

it.each([
  [/^Start date/, '2026-09-14', "The start can't be after the finish."],
  [/^Finish date/, '2026-10-10', "The date can't be in the future."],
])('rejects %s of %s', async (label, date, expectedMessage) => {
  const { pickDate } = await openSecondReadThrough();
  await pickDate(label, date);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('makes a finish undated', async () => {
  const { readBook } = await openSecondReadThrough();
  await pressButton('Clear finish date');

  await pressButton('Save');

  expect(readBook()?.readThroughs[1]).toMatchObject({ outcome: 'finished', endedOn: null });
});

it('removes a read-through with its sessions', async () => {
  const { readBook } = await openSecondReadThrough();
  await pressButton('Remove this read');

  await pressButton('Remove');

  expect(readBook()).toMatchObject({
    readThroughs: [FIRST_READ_THROUGH],
    sessions: [],
    finishedAt: '2021-05-01',
  });
});

it('returns to the journal after removing a read-through', async () => {
  await openSecondReadThrough();
  await pressButton('Remove this read');

  await pressButton('Remove');

  expect(screen.getByRole('button', { name: 'Book options' })).toBeOnTheScreen();
});

it('closes the editor of a read-through that Undo removes', async () => {
  await renderJournal();
  await pressButton('Status: TBR');
  await pressButton('Reading');
  await pressButton(/9 Oct/);

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Status: TBR' })).toBeOnTheScreen();
});
