import { screen } from '@testing-library/react-native';

import { buildSeries, buildVolume } from '@test/builders/journal';
import { refundPro, setOnline } from '@test/device-events';
import { openSeries } from '@test/journeys/series';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

const SERIES = buildSeries();

async function renderSeries(isPro = true) {
  const app = await renderApp({ books: [buildVolume(1), buildVolume(3)], series: [SERIES], isPro });
  await openSeries(SERIES.name);
  const readWishlist = () => app.readLibrary().books.filter(({ status }) => status === 'wishlist');
  return { ...app, readWishlist };
}

it('sends no request from the series page', async () => {
  const { services } = await renderSeries();

  expect(services.server.requests).toEqual([]);
});

it('is not offered without Pro', async () => {
  await renderSeries(false);

  expect(screen.queryByRole('button', { name: 'Missing volumes' })).not.toBeOnTheScreen();
});

it('adds a catalogue volume to the wishlist in one tap', async () => {
  const { readWishlist } = await renderSeries();
  await pressButton('Missing volumes');

  await pressButton('Add to wishlist: The Tombs of Atuan');

  expect(readWishlist()).toMatchObject([
    { title: 'The Tombs of Atuan', seriesId: SERIES.id, seriesNumber: 2, owned: false },
  ]);
});

it('replaces the button of an added volume', async () => {
  await renderSeries();
  await pressButton('Missing volumes');

  await pressButton('Add to wishlist: Tehanu');

  expect(screen.queryByRole('button', { name: 'Add to wishlist: Tehanu' })).not.toBeOnTheScreen();
  expect(screen.getByText('On wishlist')).toBeOnTheScreen();
});

it("saves the catalogue's volume count as the total", async () => {
  const { readLibrary } = await renderSeries();
  await pressButton('Missing volumes');

  await pressButton('Set the total to 6');

  expect(readLibrary().series).toMatchObject([{ totalVolumes: 6 }]);
});

it('adds a gap in the numbering while offline', async () => {
  const { services, readWishlist } = await renderSeries();
  await setOnline(services, false);
  await pressButton('Missing volumes');

  await pressButton('Add to wishlist: Earthsea Cycle, Book 2');

  expect(readWishlist()).toMatchObject([{ seriesId: SERIES.id, seriesNumber: 2 }]);
});

it('loads the titles on Retry after a failed request', async () => {
  const { services } = await renderSeries();
  services.server.rejectNextRequest(503, 'service_unavailable');
  await pressButton('Missing volumes');

  await pressButton('Retry');

  expect(await screen.findByText('The Tombs of Atuan')).toBeOnTheScreen();
});

it('lists volumes but adds none in the grace period', async () => {
  const { services, readWishlist } = await renderSeries();
  await refundPro(services);
  await pressButton('Missing volumes');

  await pressButton('Add to wishlist: Tehanu');

  expect(screen.getByText(/The store no longer lists it/)).toBeOnTheScreen();
  expect(readWishlist()).toEqual([]);
});
