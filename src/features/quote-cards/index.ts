import type { ScreenConfigs } from '@/types/navigation';

export const quoteCardScreens = {} satisfies ScreenConfigs;
