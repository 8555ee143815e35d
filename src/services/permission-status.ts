/** `denied` can be requested again; `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

interface PermissionResponse {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
}

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
