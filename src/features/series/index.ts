import type { ScreenConfigs } from '@/types/navigation';

export const seriesScreens = {} satisfies ScreenConfigs;
