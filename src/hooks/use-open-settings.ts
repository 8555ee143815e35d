import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

/** Returns a handler that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { openSettings } = useServices();
  return () => {
    openSettings().catch(() =>
      showErrorToast("Settings didn't open", { message: 'Find Foxleaf in the Settings app.' }),
    );
  };
}
