import { z } from 'zod';

import type { Shelf } from './shelf';

const MAX_NAME_LENGTH = 40;

export interface ShelfForm {
  name: string;
}

/** The name must differ, ignoring case, from those of `otherShelves`. */
export function createShelfFormSchema(
  otherShelves: readonly Shelf[],
): z.ZodType<ShelfForm, ShelfForm> {
  const usedNames = new Set(otherShelves.map((shelf) => shelf.name.toLowerCase()));
  return z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Give the shelf a name.')
      .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters.`)
      .refine(
        (name) => !usedNames.has(name.toLowerCase()),
        'You already have a shelf with this name.',
      ),
  });
}
