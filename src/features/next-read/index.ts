import type { ScreenConfigs } from '@/types/navigation';

export const nextReadScreens = {} satisfies ScreenConfigs;
