import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tone';
import type { AvailableShelfCopy } from '@/domain/sharing/saved-shelf';
import { useIsOnline } from '@/hooks/use-is-online';

import { useAgeText } from './use-age-text';

interface CopyStatus {
  icon: IconName;
  tone: Tone;
  text: string;
}

/** Describes the age of `copy`, and why it could not be refreshed. */
export function useCopyStatus(copy: AvailableShelfCopy, hasRefreshFailed: boolean): CopyStatus {
  const isOnline = useIsOnline();
  const ageText = useAgeText(copy.checkedAt);
  if (isOnline && !hasRefreshFailed) {
    return { icon: 'cloud-done-outline', tone: 'primary', text: `Saved · updated ${ageText}` };
  }
  const cause = isOnline ? "Can't refresh" : 'Offline';
  return { icon: 'cloud-offline-outline', tone: 'accent', text: `${cause} · updated ${ageText}` };
}
