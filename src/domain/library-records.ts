import { z } from 'zod';

import { badgeSchema } from './badges/badge';
import { pendingIsbnSchema } from './books/pending-isbn';
import { goalSchema } from './goals/goal';
import type { Timestamp } from './local-date';
import { DEFAULT_PREFERENCES, preferencesSchema } from './preferences';
import { type Entitlement, FREE_ENTITLEMENT } from './pro/entitlement';
import type { TimerState } from './reading/timer';
import { seriesSchema } from './series/series';
import type { ShareLink } from './sharing/share-link';
import { shelfSchema, SYSTEM_SHELVES } from './shelves/shelf';

/** The records, besides the books, that a backup carries to another phone. */
export const portableRecordsSchema = z.object({
  shelves: z.array(shelfSchema),
  series: z.array(seriesSchema),
  goals: z.array(goalSchema),
  badges: z.array(badgeSchema),
  pendingIsbns: z.array(pendingIsbnSchema),
  preferences: preferencesSchema,
});
export type PortableRecords = z.infer<typeof portableRecordsSchema>;

/** The records that describe this installation. A backup omits them and a restore keeps them. */
interface DeviceRecords {
  timer: TimerState | null;
  entitlement: Entitlement;
  shareLinks: ShareLink[];
  /** When the reader last confirmed that a full backup was saved. */
  lastExportedAt: Timestamp | null;
}

/** Each property is stored under a key of the same name. */
export type LibraryRecords = PortableRecords & DeviceRecords;

export const DEFAULT_RECORDS: LibraryRecords = {
  shelves: SYSTEM_SHELVES,
  series: [],
  goals: [],
  badges: [],
  pendingIsbns: [],
  preferences: DEFAULT_PREFERENCES,
  timer: null,
  entitlement: FREE_ENTITLEMENT,
  shareLinks: [],
  lastExportedAt: null,
};
