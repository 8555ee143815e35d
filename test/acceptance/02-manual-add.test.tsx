import { screen } from '@testing-library/react-native';

import { openAddBook } from '../journeys/add-book';
import { selectShelf } from '../journeys/shelf';
import { fillField, pressAsyncButton, pressButton, pressControl } from '../user-actions';

async function addSaltRoadsToTbr() {
  await openAddBook('Manual');
  await fillField('Title', 'Salt Roads');
  await fillField('Pages', '320');
  await pressControl('radio', 'TBR');
  await pressAsyncButton('Save');
  await pressButton('Back');
}

it('shows a manually added book on TBR', async () => {
  await addSaltRoadsToTbr();

  await selectShelf('TBR');

  expect(screen.getByRole('button', { name: /^Salt Roads/ })).toBeOnTheScreen();
});

it('offers a manually added book in Next Read', async () => {
  await addSaltRoadsToTbr();

  await pressButton('Next Read');

  expect(screen.getByText('Salt Roads')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});
