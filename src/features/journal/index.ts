import type { ScreenConfigs } from '@/types/navigation';

export const journalScreens = {} satisfies ScreenConfigs;
