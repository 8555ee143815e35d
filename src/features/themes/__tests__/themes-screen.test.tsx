import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { MS_PER_DAY } from '@/domain/local-date';
import { buildBook } from '@test/builders/book';
import { buildShelves } from '@test/builders/shelf';
import { refundPro } from '@test/device-events';
import { chooseShelfOption } from '@test/journeys/shelf';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl, selectTab } from '@test/user-actions';

import { ShelfBoard } from '../components/shelf-board';

async function openThemes({ isPro = false, themeId = 'oak' } = {}) {
  const shelves = buildShelves().map((shelf) =>
    shelf.id === 'tbr' ? { ...shelf, themeId } : shelf,
  );
  const app = await renderApp({ books: [buildBook()], shelves, isPro });
  await chooseShelfOption('Shelf theme');
  const readThemedShelves = () =>
    app.readLibrary().shelves.filter((shelf) => shelf.themeId !== 'oak');
  return { ...app, readThemedShelves };
}

it('keeps the dark appearance of a free reader after a restart', async () => {
  const { restartApp } = await renderApp();
  await selectTab('Profile');
  await pressButton('Themes');

  await pressControl('radio', 'Dark');
  await restartApp();

  expect(screen.getByRole('heading', { name: 'Profile' })).toHaveStyle({ color: COLORS.dark.text });
});

describe('with Pro', () => {
  it('applies a theme to the shelf that the reader came from', async () => {
    const { readThemedShelves } = await openThemes({ isPro: true });

    await pressControl('radio', 'Seaside');

    expect(readThemedShelves()).toMatchObject([{ id: 'tbr', themeId: 'seaside' }]);
  });

  it('gives another shelf its own theme', async () => {
    const { readThemedShelves } = await openThemes({ isPro: true, themeId: 'seaside' });

    await selectTab('Finished');
    await pressControl('radio', 'Loft');

    expect(readThemedShelves()).toMatchObject([
      { id: 'tbr', themeId: 'seaside' },
      { id: 'finished', themeId: 'loft' },
    ]);
  });
});

describe('without Pro', () => {
  it('shows the upgrade prompt instead of applying a premium theme', async () => {
    const { readThemedShelves } = await openThemes();

    await pressControl('radio', 'Seaside');

    expect(await screen.findByRole('button', { name: /^Unlock Pro/ })).toBeOnTheScreen();
    expect(readThemedShelves()).toEqual([]);
  });

  it('allows a return to Oak', async () => {
    const { readThemedShelves } = await openThemes({ themeId: 'seaside' });

    await pressControl('radio', 'Oak');

    expect(readThemedShelves()).toEqual([]);
  });

  it('rejects another premium theme in the grace period', async () => {
    const { services, readThemedShelves } = await openThemes({ isPro: true, themeId: 'seaside' });
    await refundPro(services);

    await pressControl('radio', 'Loft');

    expect(await screen.findByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
    expect(readThemedShelves()).toMatchObject([{ themeId: 'seaside' }]);
  });

  it('still draws a chosen theme after Pro has expired', async () => {
    const { services, restartApp } = await openThemes({ isPro: true });
    await pressControl('radio', 'Seaside');
    await refundPro(services);

    await restartApp(31 * MS_PER_DAY);

    expect(screen.UNSAFE_getByType(ShelfBoard.type).props.themeId).toBe('seaside');
  });
});

it('treats an unknown stored theme as Oak', async () => {
  await openThemes({ themeId: 'theme-from-a-later-release' });

  expect(screen.getByRole('radio', { name: 'Oak' })).toBeChecked();
});
