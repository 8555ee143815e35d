import { screen } from '@testing-library/react-native';

import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import { buildBook, buildReadThrough } from '@test/builders/book';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { renderApp } from '@test/render-app';
import { pressButton, selectTab } from '@test/user-actions';

it('shows the year of the first recorded reading', async () => {
  const readThroughs = [buildReadThrough({ outcome: 'finished', endedOn: '2016-03-02' })];
  await renderApp({ books: [buildBook({ status: 'finished', readThroughs })] });

  await selectTab('Profile');

  expect(screen.getByText('Reading since 2016')).toBeOnTheScreen();
});

it.each([
  [null, "No copy has left this phone. Signing in isn't a backup."],
  [
    new Date('2026-10-06T09:00:00').toISOString(),
    "Last backup 3 days ago. Signing in isn't a backup.",
  ],
])('describes lastExportedAt %s', async (lastExportedAt, expectedText) => {
  await renderApp({ lastExportedAt });

  await selectTab('Profile');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it("shows that the phone's own backup holds the library", async () => {
  await renderApp();
  await selectTab('Profile');

  await pressButton('Your data');

  expect(screen.getByText(/Google backup is on, it includes your library/)).toBeOnTheScreen();
});

it.each([
  ['granted', 'Daily at 20:00'],
  ['undetermined', 'Allow notifications to get it'],
] as const)('describes a reminder whose permission is %s', async (status, expectedText) => {
  const services = createFakeServices();
  services.notifications.permissionStatus = status;
  await renderApp({ services, preferences: { ...DEFAULT_PREFERENCES, reminderTime: '20:00' } });

  await selectTab('Profile');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the privacy policy from Your data', async () => {
  const { services } = await renderApp();
  await selectTab('Profile');
  await pressButton('Your data');

  await pressButton('Privacy policy');

  expect(services.openPrivacyPolicy).toHaveBeenCalledTimes(1);
});
