import type { ScreenConfigs } from '@/types/navigation';

export const logScreens = {} satisfies ScreenConfigs;

export function LogScreen(): null {
  return null;
}
