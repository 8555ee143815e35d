import type { ScreenConfigs } from '@/types/navigation';

export const recapScreens = {} satisfies ScreenConfigs;
