import type { PurchaseResult } from '@/services/billing/billing';
import type { PermissionStatus } from '@/services/permission-status';

/**
 * The localStorage keys that preset the browser preview's stand-ins, with their values:
 * `localStorage.setItem('preview.cameraPermission', 'blocked')`.
 */
export interface PreviewSettings {
  /**
   * Read at page load. `owned` grants Pro, `notOwned` refunds it, `noResponse` never answers, and
   * any other value is the outcome of every call. By default a purchase succeeds.
   */
  'preview.billing': PurchaseResult['status'] | 'noResponse';
  /** Read each time the scanner's camera starts, which then fails. */
  'preview.camera': 'unavailable';
  /** For the scanner and for taking photos. Default: `granted`. */
  'preview.cameraPermission': PermissionStatus;
  'preview.devMenu': 'hidden';
  /** Read at page load. It selects the layouts for that text size, and scales no text. */
  'preview.fontScale': `${number}`;
  /** The number of generated books to add to `preview.library`. Default: 0. */
  'preview.generatedBookCount': `${number}`;
  /** Loaded when storage is empty: a `LibrarySeed` as JSON. */
  'preview.library': string;
  /** Default: `granted`. */
  'preview.notificationPermission': PermissionStatus;
  /** The lines recognised in any photo, separated by newlines; '' for none. Default: a page. */
  'preview.recognizedText': string;
  /** Read at page load. `memory` holds a library beyond the localStorage quota, until a reload. */
  'preview.storage': 'memory';
  /** `failure` rejects each text recognition, and `noResponse` never answers. */
  'preview.textRecognition': 'failure' | 'noResponse';
}

export function getPreviewSetting<Key extends keyof PreviewSettings>(
  key: Key,
): PreviewSettings[Key] | null {
  return localStorage.getItem(key) as PreviewSettings[Key] | null;
}
