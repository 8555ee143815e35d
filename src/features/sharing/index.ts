import type { ScreenConfigs } from '@/types/navigation';

export const sharingScreens = {} satisfies ScreenConfigs;

export function useShareSync(): void {}
