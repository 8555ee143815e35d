import { addDays } from 'date-fns/addDays';

import { NOW } from '@test/builders/change-context';

import { createExpoNotifications } from '../expo-notifications';

const mockScheduledDates = new Set<Date>();

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: async () => mockScheduledDates.clear(),
  scheduleNotificationAsync: async (request: { trigger: { date: Date } }) =>
    mockScheduledDates.add(request.trigger.date),
}));

function buildReminder(dayOffset: number) {
  return { date: addDays(NOW, dayOffset), title: 'Time to read', body: 'A few pages?' };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  mockScheduledDates.clear();
});

it('schedules only future reminders', async () => {
  await createExpoNotifications().replaceReminders([buildReminder(-1), buildReminder(1)]);

  expect([...mockScheduledDates]).toEqual([addDays(NOW, 1)]);
});

it('keeps only the later of two concurrent replacements', async () => {
  const notifications = createExpoNotifications();

  await Promise.all([
    notifications.replaceReminders([buildReminder(1), buildReminder(2)]),
    notifications.replaceReminders([buildReminder(3)]),
  ]);

  expect([...mockScheduledDates]).toEqual([addDays(NOW, 3)]);
});

it('clears the reminders', async () => {
  const notifications = createExpoNotifications();
  await notifications.replaceReminders([buildReminder(1)]);

  await notifications.clearReminders();

  expect(mockScheduledDates.size).toBe(0);
});
