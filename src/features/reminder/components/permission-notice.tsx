import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useOpenSettings } from '@/hooks/use-open-settings';

interface PermissionNoticeProps {
  /** The system will not prompt again. */
  isBlocked: boolean;
  onRequest: () => void;
}

export function PermissionNotice({ isBlocked, onRequest }: PermissionNoticeProps): ReactNode {
  const openSettings = useOpenSettings();
  return (
    <Notice
      icon="notifications-off"
      title="Notifications are off for Foxleaf"
      message="Your reminder can't appear until you allow them."
    >
      <Button
        label={isBlocked ? 'Open settings' : 'Continue'}
        isCompact
        onPress={isBlocked ? openSettings : onRequest}
      />
    </Notice>
  );
}
