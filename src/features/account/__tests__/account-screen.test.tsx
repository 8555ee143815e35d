import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { buildShareLink, buildSnapshotBook, OWNER_EMAIL } from '@test/builders/sharing';
import { setOnline } from '@test/device-events';
import { openProfileRow, pressAndConfirm, waitForShareSync } from '@test/journeys/sharing';
import { renderApp } from '@test/render-app';
import {
  createRemoteShare,
  createServicesWithShare,
  createSignedInServices,
  fetchSnapshot,
} from '@test/sharing-fixtures';
import { pressButton } from '@test/user-actions';

it('sends a pending revocation before it revokes the token', async () => {
  const { services, code } = await createServicesWithShare([buildBook()]);
  // The server stays reachable, but the automatic sync does not run.
  services.network.setOnline(false);
  await renderApp({ services, shareLinks: [buildShareLink({ code, revoked: true })] });
  await openProfileRow('Account');

  await pressAndConfirm('Sign out');

  const deletions = services.server.requests.filter((request) => request.method === 'DELETE');
  expect(deletions.map((request) => request.path)).toEqual([`/shares/${code}`, '/auth/session']);
});

it('signs out with an expired token', async () => {
  const { services } = await renderApp({ services: await createSignedInServices() });
  await openProfileRow('Account');
  services.server.expireTokens();

  await pressAndConfirm('Sign out');

  expect(await screen.findByText('Sign in to share')).toBeOnTheScreen();
});

it('stays signed in when the sign-out cannot reach the server', async () => {
  const { services } = await renderApp({ services: await createSignedInServices() });
  await openProfileRow('Account');
  await setOnline(services, false);

  await pressAndConfirm('Sign out');

  expect(await screen.findByText("Couldn't sign out")).toBeOnTheScreen();
  expect(screen.getByText('Signed in as')).toBeOnTheScreen();
});

it('deletes the links with the account', async () => {
  const { services, code } = await createServicesWithShare([buildBook()]);
  const { readLibrary } = await renderApp({ services });
  await openProfileRow('Account');

  await pressAndConfirm('Delete account');

  await expect(fetchSnapshot(services, code)).rejects.toMatchObject({ code: 'share_not_found' });
  expect(readLibrary().shareLinks).toEqual([]);
});

it('keeps the books when the account is deleted', async () => {
  const books = [buildBook()];
  const { services } = await createServicesWithShare(books);
  const { readLibrary } = await renderApp({ services });
  await openProfileRow('Account');

  await pressAndConfirm('Delete account');

  expect(readLibrary().books).toEqual(books);
});

describe('on a new phone', () => {
  it('does not overwrite an old link with its own books', async () => {
    const services = await createSignedInServices();
    const { code } = await createRemoteShare(services, [buildSnapshotBook()]);
    await renderApp({ services, books: [buildBook({ title: 'Emma' })] });

    await openProfileRow('Share a shelf');
    await waitForShareSync();

    expect((await fetchSnapshot(services, code)).books).toEqual([buildSnapshotBook()]);
  });

  it('revokes an old link', async () => {
    const services = await createSignedInServices();
    await createRemoteShare(services, [buildSnapshotBook()]);
    await renderApp({ services });
    await openProfileRow('Account');

    await pressButton(/^Stop sharing /);
    await pressButton('Stop sharing');

    expect(await screen.findByText('No shelf is shared')).toBeOnTheScreen();
  });

  it('deletes an old image', async () => {
    const services = await createSignedInServices();
    const token = services.server.createSessionToken(OWNER_EMAIL);
    await services.api.uploadMedia(token, {
      uri: 'file:///a.png',
      name: 'a.png',
      type: 'image/png',
    });
    await renderApp({ services });
    await openProfileRow('Account');
    await pressButton('Image links');

    await pressButton(/^Delete the image/);
    await pressButton('Delete link');

    expect(await screen.findByText('Nothing uploaded')).toBeOnTheScreen();
  });
});
