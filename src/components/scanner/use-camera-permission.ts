import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useOnForeground } from '@/hooks/use-on-foreground';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';
import type { PermissionStatus } from '@/services/permission-status';

const QUERY_KEY = ['cameraPermission'];

interface CameraPermission {
  /** Undefined until the system has responded. */
  status: PermissionStatus | undefined;
  requestPermission: () => void;
}

/** Reads the status again on each return to the foreground, as after a visit to the settings. */
export function useCameraPermission(): CameraPermission {
  const { barcodeScanner } = useServices();
  const queryClient = useQueryClient();
  const { data, isError, refetch } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => barcodeScanner.getPermissionStatus(),
    gcTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => barcodeScanner.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
    onError: () => showErrorToast("The camera didn't start"),
  });
  useOnForeground(() => void refetch());

  return { status: isError ? 'undetermined' : data, requestPermission: () => mutate() };
}
