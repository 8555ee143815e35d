import type { ScreenConfigs } from '@/types/navigation';

export const progressScreens = {} satisfies ScreenConfigs;
