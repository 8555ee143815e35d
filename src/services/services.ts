import type { ApiClient } from '@/lib/api/api-client';
import type { ShareEvents } from '@/lib/api/share-events';

import type { BarcodeScanner } from './barcode-scanner/barcode-scanner';
import type { Billing } from './billing/billing';
import type { Clipboard } from './clipboard/clipboard';
import type { DateTimePicker } from './date-time-picker/date-time-picker';
import type { FilePicker } from './file-picker/file-picker';
import type { Files } from './files/files';
import type { LiveActivity } from './live-activity/live-activity';
import type { Network } from './network/network';
import type { Notifications } from './notifications/notifications';
import type { Photos } from './photos/photos';
import type { ShareSheet } from './share-sheet/share-sheet';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { TextRecognizer } from './text-recognizer/text-recognizer';
import type { TimeZone } from './time-zone/time-zone';
import type { TokenStorage } from './token-storage/token-storage';
import type { ViewCapture } from './view-capture/view-capture';

/** Everything that the app needs from the device and the server. An entry point supplies it. */
export interface Services {
  api: ApiClient;
  barcodeScanner: BarcodeScanner;
  billing: Billing;
  clipboard: Clipboard;
  /** Returns a random UUID. */
  createId: () => string;
  dateTimePicker: DateTimePicker;
  filePicker: FilePicker;
  files: Files;
  liveActivity: LiveActivity;
  network: Network;
  notifications: Notifications;
  /** Opens the server's privacy policy in the browser. */
  openPrivacyPolicy: () => Promise<unknown>;
  /** Opens the app's page in the system settings. */
  openSettings: () => Promise<void>;
  photos: Photos;
  shareEvents: ShareEvents;
  shareSheet: ShareSheet;
  storage: KeyValueStorage;
  textRecognizer: TextRecognizer;
  timeZone: TimeZone;
  tokenStorage: TokenStorage;
  viewCapture: ViewCapture;
}
