import { screen } from '@testing-library/react-native';

import { getBookKey } from '@/store/storage-keys';
import { buildBook } from '@test/builders/book';
import { buildShareLink } from '@test/builders/sharing';
import { advanceTime, setOnline } from '@test/device-events';
import {
  openProfileRow,
  pressAndConfirm,
  signInByMail,
  waitForShareSync,
} from '@test/journeys/sharing';
import { openJournal } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { createServicesWithShare, fetchSnapshot } from '@test/sharing-fixtures';
import { pressButton } from '@test/user-actions';

const OWNED_SNAPSHOT = { books: [{ title: 'Salt Roads', status: 'owned' }] };

async function renderSharedWishlist() {
  const { services, code } = await createServicesWithShare([buildBook({ status: 'wishlist' })]);
  return { ...(await renderApp({ services })), code };
}

async function moveBookToTbr() {
  await openJournal('Salt Roads');
  await pressButton('Status: Wishlist');
  await pressButton(/TBR/);
  await pressButton('Back');
  await waitForShareSync();
}

it('uploads a book that leaves the wishlist as owned', async () => {
  const { services, code } = await renderSharedWishlist();

  await moveBookToTbr();

  expect(await fetchSnapshot(services, code)).toMatchObject(OWNED_SNAPSHOT);
});

it('shows an offline change as pending after a restart', async () => {
  const { services, restartApp } = await renderSharedWishlist();
  await setOnline(services, false);
  await moveBookToTbr();

  await restartApp();
  await openProfileRow('Share a shelf');

  expect(screen.getByText('Update pending')).toBeOnTheScreen();
});

it('uploads an offline change on reconnection', async () => {
  const { services, code } = await renderSharedWishlist();
  await setOnline(services, false);
  await moveBookToTbr();

  await setOnline(services, true);
  await waitForShareSync();

  expect(await fetchSnapshot(services, code)).toMatchObject(OWNED_SNAPSHOT);
});

it('retries an upload after a server outage', async () => {
  const { services, code } = await renderSharedWishlist();
  services.server.setNetworkCondition('unreachable');
  await moveBookToTbr();

  services.server.setNetworkCondition('online');
  await advanceTime(60_000);

  expect(await fetchSnapshot(services, code)).toMatchObject(OWNED_SNAPSHOT);
});

it('uploads a change that an expired token delayed, after the next sign-in', async () => {
  const { services, code, restartApp } = await renderSharedWishlist();
  services.server.expireTokens();
  await moveBookToTbr();
  await restartApp();

  await openProfileRow('Share a shelf');
  await pressButton('Sign in again');
  await signInByMail(services);
  await waitForShareSync();

  expect(await fetchSnapshot(services, code)).toMatchObject(OWNED_SNAPSHOT);
});

it('offers sign-in when a background upload finds the token expired', async () => {
  const { services } = await renderSharedWishlist();
  services.server.expireTokens();
  await moveBookToTbr();

  await pressButton('Sign in');

  expect(await screen.findByLabelText('Email address')).toHaveDisplayValue('owner@example.com');
});

it('does not overwrite a share after storage has lost a book', async () => {
  const book = buildBook();
  const { services, code } = await createServicesWithShare([book]);
  await renderApp({ services });
  await waitForShareSync();
  await screen.unmountAsync();
  services.storage.remove(getBookKey(book.id));

  await renderApp({ services, shareLinks: [buildShareLink({ code, revision: 2 })] });
  await waitForShareSync();

  expect(await fetchSnapshot(services, code)).toMatchObject(OWNED_SNAPSHOT);
});

describe('an offline revocation', () => {
  async function revokeOfflineAndRestart() {
    const app = await renderSharedWishlist();
    await setOnline(app.services, false);
    await openProfileRow('Share a shelf');
    await pressAndConfirm('Stop sharing');
    await app.restartApp();
    return app;
  }

  it('shows as pending after a restart', async () => {
    await revokeOfflineAndRestart();

    await openProfileRow('Share a shelf');

    expect(screen.getByText(/^Stop pending/)).toBeOnTheScreen();
  });

  it('is sent on reconnection', async () => {
    const { services, code } = await revokeOfflineAndRestart();

    await setOnline(services, true);
    await waitForShareSync();

    await expect(fetchSnapshot(services, code)).rejects.toMatchObject({ code: 'share_not_found' });
  });
});
