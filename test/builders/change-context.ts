import type { ChangeContext } from '@/domain/change-context';
import { createIdGenerator } from '@dev/create-id-generator';

/** A Friday afternoon in the local time zone. Screen tests start their clock at this instant. */
export const NOW = new Date('2026-10-09T15:00:00');
export const TODAY = '2026-10-09';

export const createTestId = createIdGenerator('id-');

export function buildChangeContext(now = NOW): ChangeContext {
  return { now, createId: createTestId };
}
