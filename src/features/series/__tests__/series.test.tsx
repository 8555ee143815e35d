import { screen } from '@testing-library/react-native';

import { buildSeries, buildVolume } from '@test/builders/journal';
import { refundPro } from '@test/device-events';
import { openSeries, openSeriesList } from '@test/journeys/series';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

const BOOKS = [buildVolume(3), buildVolume(1, { status: 'finished', rating: 4.5 }), buildVolume(2)];

async function renderSeries(seriesOverrides = {}, options = {}) {
  const app = await renderApp({ books: BOOKS, series: [buildSeries(seriesOverrides)], ...options });
  await openSeries('Earthsea Cycle');
  return app;
}

describe('the list', () => {
  it('shows the next volume of a followed series', async () => {
    await renderApp({ books: BOOKS, series: [buildSeries({ followed: true })] });

    await openSeriesList();

    expect(screen.getByText('Next · Book 2')).toBeOnTheScreen();
  });

  it('reports a search without a match', async () => {
    await renderApp({ books: BOOKS, series: [buildSeries()] });
    await openSeriesList();

    await fillField('Search series', 'discworld');

    expect(screen.getByText('No series by that name')).toBeOnTheScreen();
  });

  it('shows the empty state without series', async () => {
    await renderApp();

    await openSeriesList();

    expect(screen.getByText('No series yet')).toBeOnTheScreen();
  });
});

describe('the page', () => {
  it('lists the volumes in order', async () => {
    await renderSeries();

    const titles = screen.getAllByText(/^Volume \d$/).map(({ props }) => props.children);
    expect(titles.slice(-3)).toEqual(['Volume 1', 'Volume 2', 'Volume 3']);
  });

  it.each([
    ['Follow', false, true],
    ['Unfollow', true, false],
  ])('saves %s', async (label, followed, expectedFollowed) => {
    const { readLibrary } = await renderSeries({ followed });

    await pressButton(label);

    expect(readLibrary().series).toMatchObject([{ followed: expectedFollowed }]);
  });

  it('starts the next volume', async () => {
    await renderSeries();

    await pressButton('Start Volume 2');

    expect(screen.getByText('Reading · Book 2')).toBeOnTheScreen();
  });

  it('counts progress against the saved total', async () => {
    await renderSeries();
    await pressButton('Set total');
    await fillField('Total volumes', '6');

    await pressButton('Save');

    expect(await screen.findByText('1 of 6 read')).toBeOnTheScreen();
  });

  it('deletes the series and keeps its books', async () => {
    const { readLibrary } = await renderSeries();
    await pressButton('Edit series');
    await pressButton('Delete series');

    await pressButton('Delete');

    expect(await screen.findByText('No series yet')).toBeOnTheScreen();
    expect(readLibrary().books.map(({ seriesId }) => seriesId)).toEqual([null, null, null]);
  });
});

describe('statistics', () => {
  it('shows the average rating with Pro', async () => {
    await renderSeries({}, { isPro: true });

    expect(screen.getByText('4.5')).toBeOnTheScreen();
  });

  it('stays visible in the grace period', async () => {
    const { services } = await renderSeries({}, { isPro: true });

    await refundPro(services);

    expect(screen.getByText('4.5')).toBeOnTheScreen();
  });

  it('is replaced by an upgrade prompt without Pro', async () => {
    await renderSeries();

    expect(screen.queryByText('4.5')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Unlock with Pro/ })).toBeOnTheScreen();
  });
});
