import { screen } from '@testing-library/react-native';

import { buildBook, buildSession } from '@test/builders/book';
import { refundPro } from '@test/device-events';
import { selectShelf } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl } from '@test/user-actions';

const DRACULA = buildBook({ title: 'Dracula', genre: 'Horror', moods: ['dark'], pageCount: 440 });
const EMMA = buildBook({ title: 'Emma', genre: 'Classics', moods: ['funny'], pageCount: 300 });
const ORBITAL = buildBook({ title: 'Orbital', genre: 'Fiction', pageCount: 100 });

async function openNextRead(options = {}) {
  const app = await renderApp({ books: [DRACULA, EMMA, ORBITAL], ...options });
  await selectShelf('TBR');
  await pressButton('Next Read');
  return app;
}

function getPickedTitle() {
  return screen.getByRole('heading', { name: /Dracula|Emma|Orbital/ }).props.children;
}

async function drawAnotherTitle() {
  await pressButton('Another');
  return getPickedTitle();
}

async function selectFilter(filterLabel: string, optionLabel: string) {
  await pressButton(`${filterLabel}: Any`);
  await pressControl('radio', new RegExp(`^${optionLabel}`));
}

it('moves the book to Reading on Accept', async () => {
  const { readLibrary } = await openNextRead({ books: [EMMA] });

  await pressButton('Accept');

  expect(readLibrary().books).toMatchObject([{ status: 'reading' }]);
});

it('shows every book before it repeats one', async () => {
  await openNextRead();

  const titles = [getPickedTitle(), await drawAnotherTitle(), await drawAnotherTitle()];

  expect(titles.sort()).toEqual(['Dracula', 'Emma', 'Orbital']);
});

it('prompts to add to an empty TBR', async () => {
  await renderApp({ books: [buildBook({ status: 'finished' })] });
  await selectShelf('Reading');

  await pressButton('Pick my next read');

  expect(screen.getByRole('button', { name: 'Add to TBR' })).toBeOnTheScreen();
});

it("estimates the time from the reader's pace", async () => {
  const sessions = [buildSession({ endPage: 100, minutes: 60 })];

  await openNextRead({ books: [EMMA, buildBook({ status: 'reading', sessions })] });

  expect(screen.getByText('3 h at your pace')).toBeOnTheScreen();
});

describe('filters', () => {
  it.each([
    ['Mood', 'Dark', 'Dracula'],
    ['Time', 'Under 3 h', 'Orbital'],
    ['Genre', 'Classics', 'Emma'],
  ])('narrows %s to %s', async (filterLabel, optionLabel, expectedTitle) => {
    await openNextRead({ isPro: true });

    await selectFilter(filterLabel, optionLabel);

    expect(getPickedTitle()).toBe(expectedTitle);
    expect(screen.getByRole('button', { name: 'Another' })).toBeDisabled();
  });

  it('recovers from no match on Clear filters', async () => {
    await openNextRead({ isPro: true });
    await selectFilter('Mood', 'Dark');
    await selectFilter('Genre', 'Classics');

    await pressButton('Clear filters');

    expect(screen.getByText('My pick of 3')).toBeOnTheScreen();
  });

  it('works in the grace period', async () => {
    const { services } = await openNextRead({ isPro: true });
    await refundPro(services);

    await selectFilter('Mood', 'Funny');

    expect(getPickedTitle()).toBe('Emma');
  });

  it('explains a filter for which no TBR book has a value', async () => {
    await openNextRead({ books: [ORBITAL], isPro: true });

    await pressButton('Mood: Any');

    expect(screen.getByText('No moods on your TBR yet')).toBeOnTheScreen();
  });

  it('opens the paywall without Pro', async () => {
    await openNextRead();

    await pressButton('Mood: Any');

    expect(await screen.findByRole('button', { name: /^Unlock Pro for/ })).toBeOnTheScreen();
  });
});
