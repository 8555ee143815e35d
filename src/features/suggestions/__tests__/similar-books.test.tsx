import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { refundPro, setOnline } from '@test/device-events';
import { renderJournal } from '@test/journeys/journal';
import { pressButton, selectTab } from '@test/user-actions';

const AUTHORS = ['Ursula K. Le Guin'];
const LIBRARY_MATCH_LABEL = 'Lavinia, Same author, TBR';

function renderBookWithMatch(isPro = true) {
  const books = [buildBook({ title: 'Lavinia', authors: AUTHORS })];
  return renderJournal({ title: 'The Dispossessed', authors: AUTHORS }, { books, isPro });
}

it('sends no request from the journal', async () => {
  const { services } = await renderBookWithMatch();

  expect(services.server.requests).toEqual([]);
});

it('lists library books with their reason while offline', async () => {
  const { services } = await renderBookWithMatch();
  await setOnline(services, false);

  await pressButton('Similar books');

  expect(screen.getByRole('button', { name: LIBRARY_MATCH_LABEL })).toBeOnTheScreen();
});

it('adds a catalogue book to the wishlist', async () => {
  const { readLibrary } = await renderBookWithMatch();
  await pressButton('Similar books');
  await selectTab(/^New to you/);

  await pressButton('Add to wishlist: A Wizard of Earthsea');

  expect(readLibrary().books).toContainEqual(
    expect.objectContaining({ title: 'A Wizard of Earthsea', status: 'wishlist' }),
  );
});

it('reports an unreachable catalogue', async () => {
  const { services } = await renderBookWithMatch();
  services.server.setNetworkCondition('unreachable');
  await pressButton('Similar books');

  await selectTab('New to you');

  expect(await screen.findByText("Can't reach Foxleaf")).toBeOnTheScreen();
});

it('stays open in the grace period', async () => {
  const { services } = await renderBookWithMatch();
  await refundPro(services);

  await pressButton('Similar books');

  expect(await screen.findByRole('tab', { name: 'New to you, 1' })).toBeOnTheScreen();
});

it('shows an upgrade prompt without Pro', async () => {
  await renderBookWithMatch(false);

  await pressButton('Similar books');

  expect(screen.getByRole('button', { name: /^Unlock with Pro/ })).toBeOnTheScreen();
});

it('sends no request without Pro', async () => {
  const { services } = await renderBookWithMatch(false);

  await pressButton('Similar books');

  expect(services.server.requests).toEqual([]);
});
