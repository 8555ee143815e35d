import { pressButton, selectTab } from '../user-actions';

export async function openSeriesList() {
  await selectTab('Profile');
  await pressButton('Series');
}

export async function openSeries(name: string) {
  await openSeriesList();
  await pressButton(new RegExp(name));
}
