import type { ScreenConfigs } from '@/types/navigation';

export const quoteScreens = {} satisfies ScreenConfigs;

export function QuotesScreen(): null {
  return null;
}
