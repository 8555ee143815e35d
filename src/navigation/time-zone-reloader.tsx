import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, use } from 'react';

import { HasOpenSheetContext } from '@/components/ui/sheet-context';
import { useOnForeground } from '@/hooks/use-on-foreground';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

/**
 * Applies a new time zone when the app returns to the foreground on an uncovered tab. Every form is
 * in a sheet or on another screen, so the reload discards none.
 */
export function TimeZoneReloader(): ReactNode {
  const { timeZone } = useServices();
  const isFocused = useIsFocused();
  const hasOpenSheet = use(HasOpenSheetContext);
  useOnForeground(() => {
    if (isFocused && !hasOpenSheet) timeZone.reloadAppIfChanged().catch(showReloadError);
  });
  return null;
}

function showReloadError(): void {
  showErrorToast('Your time zone changed', { message: 'Close and reopen Foxleaf to use it.' });
}
