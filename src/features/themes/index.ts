import type { ScreenConfigs } from '@/types/navigation';

export const themeScreens = {} satisfies ScreenConfigs;
