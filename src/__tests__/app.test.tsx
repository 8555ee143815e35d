import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/render-app';
import { pressButton, selectTab } from '@test/user-actions';

it('reopens on the last tab', async () => {
  const { restartApp } = await renderApp();
  await selectTab('Profile');

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

it('switches tabs when the disk is full', async () => {
  const { services } = await renderApp();
  services.storage.failAfterWrites(0);

  await selectTab('Profile');

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
});

describe('with a library from a newer version', () => {
  async function launchWithNewerLibrary() {
    // React logs the error that the boundary catches.
    jest.spyOn(console, 'error').mockImplementationOnce(() => {});
    const app = await renderApp();
    app.services.storage.set('schemaVersion', '99');
    await app.restartApp();
    return app;
  }

  it('asks for an update', async () => {
    await launchWithNewerLibrary();

    expect(screen.getByText('Update Foxleaf')).toBeOnTheScreen();
  });

  it('opens on Try again once the library is readable', async () => {
    const { services } = await launchWithNewerLibrary();
    services.storage.set('schemaVersion', '1');

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Shelf' })).toBeOnTheScreen();
  });
});
