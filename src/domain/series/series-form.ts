import { z } from 'zod';

import { findSeriesByName, MAX_TOTAL_VOLUMES, type Series } from './series';
import { MAX_TEXT_LENGTH } from '../book-entry/book-form';

export type SeriesFields = Pick<Series, 'name' | 'totalVolumes'>;
export type SeriesFormValues = Record<keyof SeriesFields, string>;

export function createSeriesFormSchema(
  otherSeries: readonly Series[],
): z.ZodType<SeriesFields, SeriesFormValues> {
  const totalMessage = `Enter a whole number from 1 to ${MAX_TOTAL_VOLUMES}.`;
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, "Enter the series' name.")
      .max(MAX_TEXT_LENGTH, `Keep the name to ${MAX_TEXT_LENGTH} characters.`)
      .refine((name) => !findSeriesByName(otherSeries, name), 'Another series has that name.'),
    totalVolumes: z
      .string()
      .trim()
      .regex(/^\d*$/, totalMessage)
      .transform((text) => (text === '' ? null : Number(text)))
      .pipe(
        z.int(totalMessage).min(1, totalMessage).max(MAX_TOTAL_VOLUMES, totalMessage).nullable(),
      ),
  });
}
