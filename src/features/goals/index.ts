import type { ScreenConfigs } from '@/types/navigation';

export const goalScreens = {} satisfies ScreenConfigs;
