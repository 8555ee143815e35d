import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';
import type { PermissionStatus } from '@/services/permission-status';

import { useOnForeground } from './use-on-foreground';

interface Permission {
  /** Undefined until the system has responded, and while its prompt is open. */
  status: PermissionStatus | undefined;
  /** False while `status` is undefined. */
  lacksPermission: boolean;
  requestPermission: () => void;
}

/** Reads the status again on each return to the foreground, as after a visit to the settings. */
export function usePermission(serviceName: 'barcodeScanner' | 'notifications'): Permission {
  const service = useServices()[serviceName];
  const queryClient = useQueryClient();
  const queryKey = ['permission', serviceName];
  const query = useQuery({ queryKey, queryFn: () => service.getPermissionStatus(), gcTime: 0 });
  const request = useMutation({
    mutationFn: () => service.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(queryKey, status),
    onError: () => showErrorToast("Foxleaf couldn't ask for permission"),
  });
  useOnForeground(() => void query.refetch());

  const reportedStatus = query.isError ? 'undetermined' : query.data;
  const status = request.isPending ? undefined : reportedStatus;
  return {
    status,
    lacksPermission: status !== undefined && status !== 'granted',
    requestPermission: () => request.mutate(),
  };
}
