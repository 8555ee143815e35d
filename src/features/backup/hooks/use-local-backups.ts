import { useQuery } from '@tanstack/react-query';

import type { LocalBackup } from '@/domain/backup/local-backup';
import { useServices } from '@/providers/services-context';

import { listLocalBackups } from '../local-backups';

export const LOCAL_BACKUPS_KEY = ['localBackups'];

/** Newest first. */
export function useLocalBackups(): LocalBackup[] {
  const { files } = useServices();
  const listBackups = (): LocalBackup[] => listLocalBackups(files);
  return useQuery({ queryKey: LOCAL_BACKUPS_KEY, queryFn: listBackups, initialData: listBackups })
    .data;
}
