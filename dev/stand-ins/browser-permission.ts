import type { PermissionStatus } from '@/services/permission-status';

import { getPreviewSetting } from './preview-settings';

interface BrowserPermission {
  getPermissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
}

/** A request grants an undetermined permission and leaves any other status unchanged. */
export function createBrowserPermission(
  key: 'preview.cameraPermission' | 'preview.notificationPermission',
): BrowserPermission {
  function getPermissionStatus(): Promise<PermissionStatus> {
    return Promise.resolve(getPreviewSetting(key) ?? 'granted');
  }
  return {
    getPermissionStatus,
    requestPermission() {
      if (getPreviewSetting(key) === 'undetermined') localStorage.setItem(key, 'granted');
      return getPermissionStatus();
    },
  };
}

/** Stands in for a visit to the system settings in which the reader allows everything. */
export function grantBrowserPermissions(): Promise<void> {
  localStorage.setItem('preview.cameraPermission', 'granted');
  localStorage.setItem('preview.notificationPermission', 'granted');
  // AppState reports this event as a return to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
  return Promise.resolve();
}
