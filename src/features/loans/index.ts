import type { ScreenConfigs } from '@/types/navigation';

export const loanScreens = {} satisfies ScreenConfigs;
