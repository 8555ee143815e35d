import { MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '../local-date';

const CONFIRMATION_THRESHOLD_MS = 12 * MS_PER_HOUR;

/** Elapsed time is derived from these instants, so the timer needs no running process. */
export interface TimerState {
  bookId: string;
  startedAt: Timestamp;
  /** The total length of the completed pauses. */
  pausedMs: number;
  running: boolean;
  pausedAt: Timestamp | null;
}

/** Never negative, also after the device's clock is set back. */
export function calculateElapsedMs(timer: TimerState, now: Date): number {
  const endMs = timer.pausedAt === null ? now.getTime() : Date.parse(timer.pausedAt);
  return Math.max(0, endMs - Date.parse(timer.startedAt) - timer.pausedMs);
}

export function calculateElapsedMinutes(timer: TimerState, now: Date): number {
  return Math.round(calculateElapsedMs(timer, now) / MS_PER_MINUTE);
}

/** A timer that has run for over 12 hours was probably left on by mistake. */
export function requiresConfirmation(timer: TimerState, now: Date): boolean {
  return calculateElapsedMs(timer, now) > CONFIRMATION_THRESHOLD_MS;
}

export function createTimer(bookId: string, now: Date): TimerState {
  return { bookId, startedAt: now.toISOString(), pausedMs: 0, running: true, pausedAt: null };
}

export function pauseTimer(timer: TimerState, now: Date): TimerState {
  return timer.running ? { ...timer, running: false, pausedAt: now.toISOString() } : timer;
}

export function resumeTimer(timer: TimerState, now: Date): TimerState {
  if (timer.pausedAt === null) return timer;
  const pauseMs = Math.max(0, now.getTime() - Date.parse(timer.pausedAt));
  return { ...timer, running: true, pausedAt: null, pausedMs: timer.pausedMs + pauseMs };
}
