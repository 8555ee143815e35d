import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useOnForeground } from '@/hooks/use-on-foreground';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';
import type { PermissionStatus } from '@/services/permission-status';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Undefined until the system has responded, and while its prompt is open. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermissionStatus(),
  });
  const request = useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
    onError: () => showErrorToast("Foxleaf couldn't ask to send notifications"),
  });
  // The reader may return from the system settings.
  useOnForeground(() => void query.refetch());

  const status = query.isError ? 'undetermined' : query.data;
  return {
    status: request.isPending ? undefined : status,
    requestPermission: () => request.mutate(),
  };
}
