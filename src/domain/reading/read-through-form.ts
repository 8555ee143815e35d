import { z } from 'zod';

import type { ReadThroughDates } from './read-through-history';
import { createDateFieldSchema, type LocalDate } from '../local-date';

export function createReadThroughDatesSchema(
  today: LocalDate,
): z.ZodType<ReadThroughDates, ReadThroughDates> {
  const dateSchema = createDateFieldSchema(today).nullable();
  return z
    .object({ startedOn: dateSchema, endedOn: dateSchema })
    .refine(
      ({ startedOn, endedOn }) => startedOn === null || endedOn === null || startedOn <= endedOn,
      { path: ['startedOn'], message: "The start can't be after the finish." },
    );
}
