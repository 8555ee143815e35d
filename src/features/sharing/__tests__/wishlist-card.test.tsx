import { screen } from '@testing-library/react-native';

import { buildBook } from '@test/builders/book';
import { advanceTime } from '@test/device-events';
import { openProfileRow } from '@test/journeys/sharing';
import { renderApp } from '@test/render-app';
import { createServicesWithShare } from '@test/sharing-fixtures';
import { pressButton, pressControl } from '@test/user-actions';

async function renderWishlistCard(bookCount = 1) {
  const books = Array.from({ length: bookCount }, () => buildBook({ status: 'wishlist' }));
  const { services } = await createServicesWithShare(books);
  await renderApp({ services });
  await openProfileRow('Share a shelf');
  await pressButton('Make a wishlist card');
  return { services, listUploads: () => services.api.listMedia(services.tokenStorage.token ?? '') };
}

it('explains an empty wishlist', async () => {
  await renderWishlistCard(0);

  expect(screen.getByText('Your wishlist is empty')).toBeOnTheScreen();
});

it('counts the books that do not fit', async () => {
  await renderWishlistCard(200);

  expect(screen.getByText('and 182 more')).toBeOnTheScreen();
});

it("omits the shelf's QR code by default", async () => {
  await renderWishlistCard();

  expect(screen.queryByLabelText('QR code of the link')).not.toBeOnTheScreen();
});

it("adds the shelf's QR code on request", async () => {
  await renderWishlistCard();

  await pressControl('switch', "Add my shelf's QR code");

  expect(screen.getByLabelText('QR code of the link')).toBeOnTheScreen();
});

it('shares an image 1080 pixels wide', async () => {
  const { services } = await renderWishlistCard();

  await pressButton('Share');
  await advanceTime(0);

  expect(services.viewCapture.captures).toMatchObject([{ width: 1080 }]);
  expect(services.shareSheet.sharedImages).toMatchObject([{ name: 'wishlist.png' }]);
});

it('does not upload a shared image', async () => {
  const { listUploads } = await renderWishlistCard();

  await pressButton('Share');
  await advanceTime(0);

  expect(await listUploads()).toEqual([]);
});

it('reports a failed capture', async () => {
  const { services } = await renderWishlistCard();
  jest.spyOn(services.viewCapture, 'capturePng').mockRejectedValue(new Error('Disk is full'));

  await pressButton('Share');

  expect(await screen.findByText("The image couldn't be shared")).toBeOnTheScreen();
});

it('sends the URL that "Create link" uploads', async () => {
  const { services, listUploads } = await renderWishlistCard();

  await pressButton('Create link');
  await pressButton('Send link');

  expect(await listUploads()).toMatchObject([{ url: services.shareSheet.sharedTexts[0] }]);
});

it('deletes the upload', async () => {
  const { listUploads } = await renderWishlistCard();
  await pressButton('Create link');

  await pressButton('Delete link');
  await screen.findByText('Image link deleted');

  expect(await listUploads()).toEqual([]);
});
