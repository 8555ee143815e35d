import { addMinutes } from 'date-fns/addMinutes';

import { buildChangeContext } from '@test/builders/change-context';
import { buildReadingBook } from '@test/builders/reading';

import { moveToStatus } from '../../books/book-status';
import {
  calculateElapsedMinutes,
  createTimer,
  pauseTimer,
  requiresConfirmation,
  resumeTimer,
} from '../timer';
import { estimatePagesRead, logTimerSession } from '../timer-session';

const START = new Date('2026-10-08T23:40:00');
const book = buildReadingBook();
const timer = createTimer(book.id, START);
const pausedTimer = pauseTimer(timer, addMinutes(START, 10));

it('stops counting while paused', () => {
  expect(calculateElapsedMinutes(pausedTimer, addMinutes(START, 60))).toBe(10);
});

it('keeps the first pause instant when paused twice', () => {
  expect(pauseTimer(pausedTimer, addMinutes(START, 30))).toEqual(pausedTimer);
});

it('excludes a pause after resuming', () => {
  const resumedTimer = resumeTimer(pausedTimer, addMinutes(START, 40));

  expect(calculateElapsedMinutes(resumedTimer, addMinutes(START, 45))).toBe(15);
});

it('has no negative elapsed time after the clock is set back', () => {
  expect(calculateElapsedMinutes(timer, addMinutes(START, -60))).toBe(0);
});

it('records no negative pause after the clock is set back', () => {
  expect(resumeTimer(pausedTimer, START).pausedMs).toBe(0);
});

it.each([
  [720, false],
  [721, true],
])('after %i minutes, requiresConfirmation is %s', (minutes, expected) => {
  expect(requiresConfirmation(timer, addMinutes(START, minutes))).toBe(expected);
});

it('records both dates of a session that crosses midnight', () => {
  const entry = { endPage: 30, minutes: 40, date: '2026-10-08' };

  const { sessions } = logTimerSession(
    book,
    timer,
    entry,
    buildChangeContext(addMinutes(START, 40)),
  );

  expect(sessions).toMatchObject([{ startLocalDate: '2026-10-08', endLocalDate: '2026-10-09' }]);
});

it('ends an overnight session before midnight when its minutes are corrected', () => {
  const entry = { endPage: 30, minutes: 15, date: '2026-10-08' };

  const { sessions } = logTimerSession(
    book,
    timer,
    entry,
    buildChangeContext(addMinutes(START, 800)),
  );

  expect(sessions).toMatchObject([{ minutes: 15, endLocalDate: '2026-10-08' }]);
});

it.each([
  [45, 24, 18],
  [45, 600, 320],
  [null, 24, 0],
])(
  'at %s pages per hour for %i minutes, estimates %i pages',
  (pagesPerHour, minutes, expectedCount) => {
    expect(estimatePagesRead(book, pagesPerHour, minutes * 60_000)).toBe(expectedCount);
  },
);

it.each(['dnf', 'tbr'] as const)(
  'keeps the status %s that was set while the timer ran',
  (status) => {
    const context = buildChangeContext(addMinutes(START, 10));
    const movedBook = moveToStatus(book, status, context);
    const entry = { endPage: 12, minutes: 10, date: '2026-10-08' };

    expect(logTimerSession(movedBook, timer, entry, context)).toMatchObject({
      status,
      readThroughs: movedBook.readThroughs,
      sessions: [{ endPage: 12 }],
    });
  },
);
