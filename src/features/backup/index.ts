import type { ScreenConfigs } from '@/types/navigation';

export const backupScreens = {} satisfies ScreenConfigs;

export function useAutomaticBackup(): void {}
