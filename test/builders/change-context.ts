import type { ChangeContext } from '@/domain/change-context';

/** A Friday afternoon in the local time zone. Screen tests start their clock at this instant. */
export const NOW = new Date('2026-10-09T15:00:00');
export const TODAY = '2026-10-09';

let idCount = 0;

export function createTestId(): string {
  idCount += 1;
  return `id-${idCount}`;
}

export function buildChangeContext(now = NOW): ChangeContext {
  return { now, createId: createTestId };
}
