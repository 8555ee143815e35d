import { z } from 'zod';

import type { ChangeContext } from '../change-context';

export const MAX_TOTAL_VOLUMES = 500;

export const seriesSchema = z.object({
  id: z.string(),
  name: z.string(),
  totalVolumes: z.int().positive().nullable(),
  followed: z.boolean(),
});
export type Series = z.infer<typeof seriesSchema>;

export function createSeries(name: string, context: ChangeContext): Series {
  return { id: context.createId(), name, totalVolumes: null, followed: false };
}

export function findSeriesByName(allSeries: readonly Series[], name: string): Series | undefined {
  const lowerCaseName = name.toLowerCase();
  return allSeries.find((series) => series.name.toLowerCase() === lowerCaseName);
}

/** Gives `Tide Cycle · Book 1`, or the name alone for an unnumbered book. */
export function formatSeriesPosition(seriesName: string, seriesNumber: number | null): string {
  return seriesNumber === null ? seriesName : `${seriesName} · Book ${seriesNumber}`;
}

export function formatVolumeNumber(seriesNumber: number | null): string {
  return seriesNumber === null ? 'Unnumbered' : `Book ${seriesNumber}`;
}
