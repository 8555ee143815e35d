import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { BackupScreen } from './screens/backup-screen';
import { RecoveryScreen } from './screens/recovery-screen';

export { useAutomaticBackup } from './hooks/use-automatic-backup';
export { useLibraryHealth } from './hooks/use-library-health';

export const backupScreens = {
  Backup: { screen: BackupScreen },
  Recovery: { screen: RecoveryScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
