import type { ScreenConfigs } from '@/types/navigation';

export const shelfScreens = {} satisfies ScreenConfigs;

export function ShelfScreen(): null {
  return null;
}
