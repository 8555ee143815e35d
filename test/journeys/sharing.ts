import { screen } from '@testing-library/react-native';

import { buildSnapshotBook, OWNER_EMAIL } from '../builders/sharing';
import { advanceTime } from '../device-events';
import { createFakeServices, type FakeServices } from '../fakes/create-fake-services';
import { renderApp } from '../render-app';
import { createRemoteShare } from '../sharing-fixtures';
import { fillField, pressAsyncButton, pressButton, selectTab } from '../user-actions';

/** Longer than the debounce of the automatic sync. */
const SYNC_DELAY_MS = 2000;

export async function waitForShareSync() {
  await advanceTime(SYNC_DELAY_MS);
}

export async function openProfileRow(title: string) {
  await selectTab('Profile');
  await pressAsyncButton(title);
}

export async function requestSignInCode(email = OWNER_EMAIL) {
  await fillField('Email address', email);
  await pressAsyncButton('Email me a code');
}

export async function submitSignInCode(code: string) {
  await fillField('Six-digit code', code);
  await pressAsyncButton('Sign in');
}

/** Starts on the sign-in screen. */
export async function signInByMail({ server }: FakeServices) {
  await requestSignInCode();
  await submitSignInCode(server.getMailedCode(OWNER_EMAIL));
}

export async function previewWholeLibrary() {
  await openProfileRow('Share a shelf');
  await pressButton('Choose shelves');
  await pressButton('Preview the list');
}

/** Needs a signed-in phone. Returns the link's code once its list is uploaded. */
export async function shareWholeLibrary() {
  await previewWholeLibrary();
  await pressButton('Share this list');
  await screen.findByText(/^Up to date/);
  return String(screen.getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/).props.children).replace(' ', '');
}

/** Presses a button, and then the button of the same name in its confirmation. */
export async function pressAndConfirm(name: string) {
  await pressButton(name);
  await pressAsyncButton(name);
}

export async function enterShareCode(text: string) {
  await fillField('Share code or link', text);
  await pressAsyncButton('Open shelf');
}

/** Launches a phone without an account, and opens a shelf of `books` that someone has shared. */
export async function renderSharedShelf(books = [buildSnapshotBook()]) {
  const services = createFakeServices();
  const share = await createRemoteShare(services, books);
  const app = await renderApp({ services });
  await pressButton('I have a share code');
  await enterShareCode(share.code);
  return { ...app, ...share };
}

export async function scanAgainstShelf({ barcodeScanner }: FakeServices, barcode: string) {
  await pressButton('Scan');
  await barcodeScanner.scanBarcode(barcode);
  await advanceTime(0);
}
