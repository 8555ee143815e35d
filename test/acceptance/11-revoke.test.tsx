import { screen } from '@testing-library/react-native';

import { buildBook } from '../builders/book';
import { createFakeServices } from '../fakes/create-fake-services';
import { enterShareCode, openProfileRow, pressAndConfirm } from '../journeys/sharing';
import { renderApp } from '../render-app';
import { createServicesWithShare } from '../sharing-fixtures';
import { pressButton } from '../user-actions';

it('tells a viewer with a saved copy that a revoked shelf is no longer shared', async () => {
  const { services: ownerServices, code } = await createServicesWithShare([buildBook()]);
  const viewerServices = createFakeServices(ownerServices.server);
  await renderApp({ services: viewerServices });
  await pressButton('I have a share code');
  await enterShareCode(code);
  await screen.unmountAsync();

  await renderApp({ services: ownerServices });
  await openProfileRow('Share a shelf');
  await pressAndConfirm('Stop sharing');
  await screen.unmountAsync();
  await renderApp({ services: viewerServices });
  await pressButton('I have a share code');
  await pressButton(/^Shelf /);

  expect(await screen.findByText('This shelf is no longer shared')).toBeOnTheScreen();
});
