import type { PermissionStatus } from '@/services/permission-status';

/** Granted by default. A request grants an undetermined permission and changes no other status. */
export class FakePermission {
  permissionStatus: PermissionStatus = 'granted';
  permissionRequestCount = 0;

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permissionStatus === 'undetermined') this.permissionStatus = 'granted';
    return this.permissionStatus;
  }
}
