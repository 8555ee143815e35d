import type { ScreenConfigs } from '@/types/navigation';

export const statsScreens = {} satisfies ScreenConfigs;

export function StatsScreen(): null {
  return null;
}
