import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import type { AvailableShelfCopy } from '@/domain/sharing/saved-shelf';
import { useIsOnline } from '@/hooks/use-is-online';

import { useAgeText } from './use-age-text';
import { useSavedShelf } from './use-saved-shelves';

interface CopyStatus {
  icon: IconName;
  tone: Tone;
  text: string;
}

/** Describes the age of `copy`, and whether it will be available offline. */
export function useCopyStatus(
  code: string,
  copy: AvailableShelfCopy,
  hasRefreshFailed: boolean,
): CopyStatus {
  const isOnline = useIsOnline();
  const savedShelf = useSavedShelf(code);
  const ageText = `checked ${useAgeText(copy.checkedAt)}`;

  if (!isOnline || hasRefreshFailed) {
    const cause = isOnline ? "Can't refresh" : 'Offline';
    return { icon: 'cloud-offline-outline', tone: 'accent', text: `${cause} · ${ageText}` };
  }
  if (savedShelf === undefined || savedShelf.checkedAt < copy.checkedAt) {
    return { icon: 'alert-circle-outline', tone: 'error', text: `Not saved · ${ageText}` };
  }
  return { icon: 'cloud-done-outline', tone: 'primary', text: `Saved · ${ageText}` };
}
