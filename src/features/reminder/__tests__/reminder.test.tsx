import { DEFAULT_PREFERENCES } from '@/domain/preferences';
import type { PermissionStatus } from '@/services/permission-status';
import { buildReadingBook } from '@test/builders/reading';
import { advanceTime, suspendApp } from '@test/device-events';
import { createFakeServices } from '@test/fakes/create-fake-services';
import { logPage, renderLogTab } from '@test/journeys/reading';
import { renderApp } from '@test/render-app';
import { pressButton, pressControl, selectTab } from '@test/user-actions';

const THIS_EVENING = new Date('2026-10-09T20:00:00');
const TOMORROW_EVENING = new Date('2026-10-10T20:00:00');

async function openReminderScreen(permissionStatus: PermissionStatus) {
  const services = createFakeServices();
  services.notifications.permissionStatus = permissionStatus;
  await renderApp({ services });
  await selectTab('Profile');
  await pressButton('Reading reminder');
  return services;
}

async function toggleReminder() {
  await pressControl('switch', 'Daily reminder');
  await advanceTime(10);
}

describe('the setting', () => {
  it('asks for no permission while it is off', async () => {
    const { notifications } = await openReminderScreen('undetermined');

    expect(notifications.permissionRequestCount).toBe(0);
  });

  it('schedules reminders once it is on and permitted', async () => {
    const { notifications } = await openReminderScreen('undetermined');

    await toggleReminder();

    expect(notifications.reminders[0]?.date).toEqual(THIS_EVENING);
  });

  it('reschedules at the chosen time', async () => {
    const { dateTimePicker, notifications } = await openReminderScreen('granted');
    await toggleReminder();

    await pressButton('Time');
    await dateTimePicker.selectDate(new Date('2026-10-09T21:30:00'));

    expect(notifications.reminders[0]?.date).toEqual(new Date('2026-10-09T21:30:00'));
  });

  it('cancels the reminders when it is turned off', async () => {
    const { notifications } = await openReminderScreen('granted');
    await toggleReminder();

    await toggleReminder();

    expect(notifications.reminders).toEqual([]);
  });

  it('links to the system settings when notifications are blocked', async () => {
    const { openSettings } = await openReminderScreen('blocked');
    await toggleReminder();

    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('schedules reminders after notifications are allowed in the system settings', async () => {
    const { notifications } = await openReminderScreen('blocked');
    await toggleReminder();
    notifications.permissionStatus = 'granted';

    await suspendApp(5000);
    await advanceTime(10);

    expect(notifications.reminders[0]?.date).toEqual(THIS_EVENING);
  });
});

describe("today's reminder", () => {
  const library = {
    books: [buildReadingBook()],
    preferences: { ...DEFAULT_PREFERENCES, reminderTime: '20:00' },
  };

  it('is skipped after a session', async () => {
    const { services } = await renderLogTab(library);

    await logPage(20);

    expect(services.notifications.reminders[0]?.date).toEqual(TOMORROW_EVENING);
  });

  it('returns when the session is undone', async () => {
    const { services } = await renderLogTab(library);
    await logPage(20);

    await pressButton('Undo');

    expect(services.notifications.reminders[0]?.date).toEqual(THIS_EVENING);
  });
});
