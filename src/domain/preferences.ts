import { z } from 'zod';

import { TAB_NAMES } from '@/constants/tabs';

export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  lastTab: z.enum(TAB_NAMES),
  /** Null until the reader selects a shelf. */
  selectedShelfId: z.string().nullable(),
  /** The local time of the daily reminder as `HH:MM`, or null when it is off. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  lastTab: 'Shelf',
  selectedShelfId: null,
  reminderTime: null,
};
