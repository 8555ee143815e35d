import type { PermissionStatus } from '@/services/permission-status';

/** Granted by default. Set `permissionStatus`, and `promptResult` for the reader's answer. */
export class FakePermission {
  permissionStatus: PermissionStatus = 'granted';
  /** When null, a prompt grants an undetermined permission and a denied one stays denied. */
  promptResult: PermissionStatus | null = null;
  permissionRequestCount = 0;

  async getPermissionStatus() {
    return this.permissionStatus;
  }

  async requestPermission() {
    this.permissionRequestCount += 1;
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.promptResult ?? 'granted';
    } else if (this.permissionStatus === 'denied') {
      this.permissionStatus = this.promptResult ?? 'denied';
    }
    return this.permissionStatus;
  }
}
