import { screen } from '@testing-library/react-native';

import { buildInvalidCode, OWNER_EMAIL } from '@test/builders/sharing';
import { advanceTime } from '@test/device-events';
import {
  openProfileRow,
  requestSignInCode,
  signInByMail,
  submitSignInCode,
} from '@test/journeys/sharing';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

async function renderSignIn() {
  const app = await renderApp();
  await openProfileRow('Account');
  await pressButton('Sign in with email');
  return app;
}

it('stays signed in after a restart', async () => {
  const { services, restartApp } = await renderSignIn();

  await signInByMail(services);
  await restartApp();
  await openProfileRow('Account');

  expect(await screen.findByText(OWNER_EMAIL)).toBeOnTheScreen();
});

it('keeps the token out of the library storage', async () => {
  const { services } = await renderSignIn();

  await signInByMail(services);

  const storedValues = services.storage.getAllKeys().map((key) => services.storage.getString(key));
  expect(storedValues.join()).not.toContain(services.tokenStorage.token);
});

it('accepts the mailed code after a wrong one', async () => {
  const { services } = await renderSignIn();
  await requestSignInCode();
  const mailedCode = services.server.getMailedCode(OWNER_EMAIL);

  await submitSignInCode(buildInvalidCode(mailedCode));
  await screen.findByText(/^That code is wrong/);
  await submitSignInCode(mailedCode);

  expect(await screen.findByText('Signed in as')).toBeOnTheScreen();
});

it('signs in with a resent code', async () => {
  const { services } = await renderSignIn();
  await requestSignInCode();
  await advanceTime(11 * 60_000);

  await pressButton('Send a new code');
  await screen.findByText('New code sent');
  await submitSignInCode(services.server.getMailedCode(OWNER_EMAIL));

  expect(await screen.findByText('Signed in as')).toBeOnTheScreen();
});

it('shows an error beside a malformed address', async () => {
  await renderSignIn();

  await requestSignInCode('owner.example.com');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an email address/);
});

it('offers a retry after a request times out', async () => {
  const { services } = await renderSignIn();
  services.server.setNetworkCondition('unresponsive');
  await requestSignInCode();
  await advanceTime(10_000);
  services.server.setNetworkCondition('online');

  await pressButton('Retry');

  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});
