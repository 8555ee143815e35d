import { screen } from '@testing-library/react-native';

import { createLabelPattern } from '../create-label-pattern';
import { fillField, pressButton, selectTab } from '../user-actions';

/** Selects a segment of the Shelf tab by its name, such as "TBR". */
export async function selectShelf(name: string) {
  await selectTab(createLabelPattern(name));
}

/** Opens a book's journal from any tab. */
export async function openJournal(title: string) {
  await selectTab('Shelf');
  await selectShelf('All');
  await pressButton(createLabelPattern(title));
}

/** Returns the titles in the grid, in order, of the books that have `buildBook`'s default author. */
export function listShelfTitles() {
  return screen
    .queryAllByLabelText(/, N\. Okoye/)
    .map((cell) => cell.props.accessibilityLabel.split(', ')[0]);
}

export async function chooseShelfOption(name: string) {
  await pressButton('Shelf options');
  await pressButton(name);
}

export async function searchLibrary(query: string) {
  await pressButton('Search your library');
  await fillField('Search your library', query);
}
