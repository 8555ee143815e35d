import type { ScreenConfigs } from '@/types/navigation';

export const viewerScreens = {} satisfies ScreenConfigs;
