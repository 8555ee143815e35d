import { screen } from '@testing-library/react-native';

import { MS_PER_HOUR } from '@/domain/local-date';
import { readSavedShelves, readShelfCopy } from '@/store/saved-shelves';
import { NOW } from '@test/builders/change-context';
import { buildSnapshotBook } from '@test/builders/sharing';
import { advanceTime, setOnline } from '@test/device-events';
import { enterShareCode, renderSharedShelf } from '@test/journeys/sharing';
import { createRemoteShare } from '@test/sharing-fixtures';
import { fillField, pressButton } from '@test/user-actions';

const TWO_HOURS_MS = 2 * MS_PER_HOUR;

// The share gets its `updatedAt` before `renderApp` sets the clock.
beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

async function openSavedShelf() {
  await pressButton('I have a share code');
  await pressButton(/^Shelf /);
  await advanceTime(0);
}

it('shows the cached copy with its age after an offline restart', async () => {
  const { services, restartApp } = await renderSharedShelf();
  await setOnline(services, false);

  await restartApp(TWO_HOURS_MS);
  await openSavedShelf();

  expect(screen.getByText('Salt Roads')).toBeOnTheScreen();
  expect(screen.getByText('Offline · checked 2 hours ago')).toBeOnTheScreen();
});

it('resets the age when the server confirms an unchanged copy', async () => {
  const { restartApp } = await renderSharedShelf();

  await restartApp(TWO_HOURS_MS);
  await openSavedShelf();

  expect(await screen.findByText('Saved · checked just now')).toBeOnTheScreen();
});

it.each([true, false])('shows when the list last changed, with isOnline %s', async (isOnline) => {
  const { services, restartApp } = await renderSharedShelf();
  await setOnline(services, isOnline);

  await restartApp(TWO_HOURS_MS);
  await openSavedShelf();

  expect(screen.getByText('List last changed 2 hours ago')).toBeOnTheScreen();
});

describe('a stored copy without updatedAt', () => {
  async function renderWithoutUpdatedAt() {
    const app = await renderSharedShelf();
    const key = `savedShelf:${app.code}`;
    const { books, etag } = JSON.parse(app.services.storage.getString(key) ?? '');
    app.services.storage.set(key, JSON.stringify({ books, etag }));
    return app;
  }

  it('opens offline', async () => {
    const { services, restartApp } = await renderWithoutUpdatedAt();
    await setOnline(services, false);

    await restartApp();
    await openSavedShelf();

    expect(screen.getByText('Salt Roads')).toBeOnTheScreen();
  });

  it('gets updatedAt from the next check', async () => {
    const { restartApp } = await renderWithoutUpdatedAt();

    await restartApp(TWO_HOURS_MS);
    await openSavedShelf();

    expect(await screen.findByText('List last changed 2 hours ago')).toBeOnTheScreen();
  });
});

it.each(['unresponsive', 'captivePortal200', 'captivePortal404'] as const)(
  'keeps the cache under the network condition %s',
  async (condition) => {
    const { services, code } = await renderSharedShelf();
    services.server.setNetworkCondition(condition);

    await pressButton('Refresh');
    await advanceTime(10_000);

    expect(await screen.findByText(/^Can't refresh/)).toBeOnTheScreen();
    expect(readShelfCopy(services.storage, code)).toMatchObject({ books: [buildSnapshotBook()] });
  },
);

it("shows the owner's change without a refresh", async () => {
  const { updateShare } = await renderSharedShelf();

  await updateShare([buildSnapshotBook({ title: 'Emma' })]);

  expect(await screen.findByText('Emma')).toBeOnTheScreen();
});

it('deletes the cached books on a live revocation', async () => {
  const { services, revokeShare } = await renderSharedShelf();

  await revokeShare();
  await screen.findByText('This shelf is no longer shared');

  const storedValues = services.storage.getAllKeys().map((key) => services.storage.getString(key));
  expect(storedValues.join()).not.toContain('Salt Roads');
});

it('downloads a shelf again when its cache is corrupt', async () => {
  const { services, code, restartApp } = await renderSharedShelf();
  services.storage.set(`savedShelf:${code}`, '{');

  await restartApp();
  await openSavedShelf();

  expect(await screen.findByText('Salt Roads')).toBeOnTheScreen();
});

it('shows an update that a full disk cannot store, marked as not saved', async () => {
  const { services, updateShare } = await renderSharedShelf();
  await advanceTime(1000);
  services.storage.failAfterWrites(0);

  await updateShare([buildSnapshotBook({ title: 'Emma' })]);

  expect(await screen.findByText('Emma')).toBeOnTheScreen();
  expect(screen.getByText('Not saved · checked just now')).toBeOnTheScreen();
});

it('keeps a name after a restart', async () => {
  const { restartApp } = await renderSharedShelf();
  await pressButton('Shelf options');
  await pressButton('Name this shelf');
  await fillField('Name', 'Mum');
  await pressButton('Save');

  await restartApp();
  await pressButton('I have a share code');

  expect(screen.getByRole('button', { name: 'Mum' })).toBeOnTheScreen();
});

it('saves several shelves', async () => {
  const { services } = await renderSharedShelf();
  const { code } = await createRemoteShare(services, []);
  await pressButton('Back');

  await enterShareCode(code);
  await pressButton('Back');

  expect(screen.getAllByRole('button', { name: /^Shelf / })).toHaveLength(2);
});

it('removes a shelf from the phone', async () => {
  const { services } = await renderSharedShelf();

  await pressButton('Shelf options');
  await pressButton('Remove from this phone');
  await pressButton('Remove');

  expect(readSavedShelves(services.storage)).toEqual([]);
});
