import type { ScreenConfigs } from '@/types/navigation';

export const accountScreens = {} satisfies ScreenConfigs;
