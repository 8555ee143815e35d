import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildSnapshotBook } from '@test/builders/sharing';
import { setOnline } from '@test/device-events';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { enterShareCode } from '@test/journeys/sharing';
import { renderApp } from '@test/render-app';
import { createRemoteShare } from '@test/sharing-fixtures';
import { pressButton } from '@test/user-actions';

async function renderCodeEntry() {
  const { services } = await renderApp();
  await pressButton('I have a share code');
  return { services, ...(await createRemoteShare(services, [buildSnapshotBook()])) };
}

it('opens a pasted link', async () => {
  const { services, url } = await renderCodeEntry();
  services.clipboard.text = `Check my shelf first: ${url}`;

  await pressButton('Paste');

  expect(await screen.findByText('Salt Roads')).toBeOnTheScreen();
});

it('opens a scanned QR code', async () => {
  const { services, url } = await renderCodeEntry();
  await pressButton('Scan QR');
  await screen.findByRole('button', { name: 'Turn torch on' });

  await services.barcodeScanner.scanBarcode(url);

  expect(await screen.findByText('Salt Roads')).toBeOnTheScreen();
});

it('opens a deep link at cold start', async () => {
  const services = createFakeServices();
  const { code } = await createRemoteShare(services, [buildSnapshotBook()]);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`foxleaf://s/${code}`);

  await renderApp({ services });

  expect(await screen.findByText('Salt Roads')).toBeOnTheScreen();
});

it('explains a truncated deep link', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('foxleaf://s/K7QM');

  await renderApp();

  expect(await screen.findByText('That link is incomplete')).toBeOnTheScreen();
});

it('shows an error beside a malformed code', async () => {
  await renderCodeEntry();

  await enterShareCode('K7QM');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^A code has 8 letters and digits/);
});

it('does not save an unknown code', async () => {
  await renderCodeEntry();

  await enterShareCode('K7QM4XRD');
  await pressButton('Enter another code');

  expect(screen.queryByText('Saved on this phone')).not.toBeOnTheScreen();
});

it('loads a shelf that was opened offline on reconnection', async () => {
  const { services, code } = await renderCodeEntry();
  await setOnline(services, false);
  await enterShareCode(code);
  await screen.findByText("Can't reach Foxleaf");

  await setOnline(services, true);

  expect(await screen.findByText('Salt Roads')).toBeOnTheScreen();
});
