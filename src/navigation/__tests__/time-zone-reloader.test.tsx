import { buildBook } from '@test/builders/book';
import { suspendApp } from '@test/device-events';
import { openAddBook } from '@test/journeys/add-book';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/user-actions';

it('allows a reload when the app returns on a tab', async () => {
  const { services } = await renderApp();

  await suspendApp(5000);

  expect(services.timeZone.reloadAppIfChanged).toHaveBeenCalledTimes(1);
});

it('allows no reload while a screen covers the tabs', async () => {
  const { services } = await openAddBook('Manual');

  await suspendApp(5000);

  expect(services.timeZone.reloadAppIfChanged).not.toHaveBeenCalled();
});

it('allows no reload while a sheet is open', async () => {
  const { services } = await renderApp({ books: [buildBook()] });
  await pressButton('Shelf options');

  await suspendApp(5000);

  expect(services.timeZone.reloadAppIfChanged).not.toHaveBeenCalled();
});
