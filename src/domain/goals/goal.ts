import { z } from 'zod';

import { localDateSchema } from '../local-date';

export const goalSchema = z.object({
  id: z.string(),
  type: z.enum(['books', 'pages']),
  target: z.int().positive(),
  period: z.enum(['year', 'month']),
  /** The first day of the calendar year or month. */
  start: localDateSchema,
  active: z.boolean(),
});
export type Goal = z.infer<typeof goalSchema>;
