import type { ScreenConfigs } from '@/types/navigation';

export const importScreens = {} satisfies ScreenConfigs;
