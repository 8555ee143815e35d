import type { ScreenConfigs } from '@/types/navigation';

export const addBookScreens = {} satisfies ScreenConfigs;
