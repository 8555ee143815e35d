import { NOW } from '@test/builders/change-context';

import { listReminderInstants } from '../reminder-schedule';

it('starts today when the time is in the future', () => {
  expect(listReminderInstants('20:00', false, NOW)[0]).toEqual(new Date('2026-10-09T20:00:00'));
});

it('starts tomorrow when the time has passed', () => {
  expect(listReminderInstants('08:30', false, NOW)[0]).toEqual(new Date('2026-10-10T08:30:00'));
});

it('skips today when it has reading', () => {
  expect(listReminderInstants('20:00', true, NOW)[0]).toEqual(new Date('2026-10-10T20:00:00'));
});

it('stays within the iOS limit of 64 notifications', () => {
  expect(listReminderInstants('20:00', false, NOW).length).toBeLessThanOrEqual(64);
});
