import { screen } from '@testing-library/react-native';

import { buildSnapshotBook } from '../builders/sharing';
import { renderSharedShelf, scanAgainstShelf } from '../journeys/sharing';

it('answers "On wishlist" for a scanned ISBN on the shared wishlist', async () => {
  const book = buildSnapshotBook({ isbn13: '9780000000017', status: 'wishlist' });
  const { services } = await renderSharedShelf([book]);

  await scanAgainstShelf(services, '9780000000017');

  expect(screen.getByText('On wishlist')).toBeOnTheScreen();
});
