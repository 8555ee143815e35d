import type { ScreenConfigs } from '@/types/navigation';

export const reminderScreens = {} satisfies ScreenConfigs;

export function useReminderSync(): void {}
