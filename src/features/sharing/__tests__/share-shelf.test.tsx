import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { openProfileRow, previewWholeLibrary, signInByMail } from '@test/journeys/sharing';
import { renderApp } from '@test/render-app';
import {
  createRemoteShare,
  createServicesWithShare,
  createSignedInServices,
} from '@test/sharing-fixtures';
import { pressButton, pressControl } from '@test/user-actions';

it('previews only the selected shelves', async () => {
  await renderApp({ books: [buildBook(), buildBook({ title: 'Emma', status: 'wishlist' })] });
  await openProfileRow('Share a shelf');
  await pressButton('Choose shelves');

  await pressControl('checkbox', 'Wishlist');
  await pressButton('Preview the list');

  expect(screen.getByText('Emma')).toBeOnTheScreen();
  expect(screen.queryByText('Salt Roads')).not.toBeOnTheScreen();
});

it('creates no share before the reader confirms the preview', async () => {
  const { services } = await renderApp({ books: [buildBook()] });
  await previewWholeLibrary();

  await pressButton('Sign in to share');
  await signInByMail(services);
  await screen.findByRole('button', { name: 'Share this list' });

  expect(await services.api.listShares(services.tokenStorage.token ?? '')).toEqual([]);
});

it('explains a refusal to create a link', async () => {
  const { services } = await renderApp({ services: await createSignedInServices() });
  await previewWholeLibrary();
  services.server.rejectNextRequest(409, 'share_limit_reached');

  await pressButton('Share this list');

  expect(await screen.findByText('You have too many links')).toBeOnTheScreen();
});

it('sends the link through the share sheet', async () => {
  const { services, url } = await createServicesWithShare([buildBook()]);
  await renderApp({ services });
  await openProfileRow('Share a shelf');

  await pressButton('Send link');

  expect(services.shareSheet.sharedTexts).toEqual([expect.stringContaining(url)]);
});

it('points to the links that another phone created', async () => {
  const { services } = await renderApp({ services: await createSignedInServices() });
  await createRemoteShare(services, []);

  await openProfileRow('Share a shelf');

  expect(await screen.findByText('1 link from another phone')).toBeOnTheScreen();
});

it('copies the code', async () => {
  const { services, code } = await createServicesWithShare([buildBook()]);
  await renderApp({ services });
  await openProfileRow('Share a shelf');

  await pressButton(/^Copy code/);

  expect(services.clipboard.text).toBe(code);
});

it('shows that updates are paused while a record is unreadable', async () => {
  const { services } = await createServicesWithShare([buildBook()]);
  services.storage.set('book:corrupt', '{');
  await renderApp({ services });
  await pressButton('Close');

  await openProfileRow('Share a shelf');

  expect(screen.getByText('Updates paused')).toBeOnTheScreen();
});
