import { createSocketShareEvents } from '@/lib/api/share-events';
import { createExpoClipboard } from '@/services/clipboard/expo-clipboard';
import type { Services } from '@/services/services';
import { randomUUID } from 'expo-crypto';

import { createBrowserApiClient } from '../browser-api-client';
import type { FakeBilling } from '../fake-billing';
import { createBrowserBarcodeScanner } from './browser-barcode-scanner';
import { createBrowserDateTimePicker } from './browser-date-time-picker';
import { createBrowserFilePicker } from './browser-file-picker';
import { loadBrowserFiles } from './browser-files';
import { createBrowserLiveActivity } from './browser-live-activity';
import { createBrowserNetwork } from './browser-network';
import { createBrowserNotifications } from './browser-notifications';
import { grantBrowserPermissions } from './browser-permission';
import { createBrowserPhotos } from './browser-photos';
import { createBrowserShareSheet } from './browser-share-sheet';
import { createBrowserStorage } from './browser-storage';
import { createBrowserTextRecognizer } from './browser-text-recognizer';
import { createBrowserTokenStorage } from './browser-token-storage';
import { createBrowserViewCapture } from './browser-view-capture';
import { getPreviewSetting } from './preview-settings';

export { installBrowserShims } from './browser-shims';

export function applyBillingSetting(billing: FakeBilling): void {
  const setting = getPreviewSetting('preview.billing');
  if (setting === 'owned') billing.grantPro();
  else if (setting === 'notOwned') billing.refusePro();
  else if (setting === 'noResponse') billing.setResponseDelay(Infinity);
  else billing.setOutcome(setting);
}

export async function createBrowserServices(apiUrl: string): Promise<Omit<Services, 'billing'>> {
  return {
    api: createBrowserApiClient(apiUrl),
    barcodeScanner: createBrowserBarcodeScanner(),
    clipboard: createExpoClipboard(),
    createId: randomUUID,
    dateTimePicker: createBrowserDateTimePicker(),
    filePicker: createBrowserFilePicker(),
    files: await loadBrowserFiles(),
    liveActivity: createBrowserLiveActivity(),
    network: createBrowserNetwork(),
    notifications: createBrowserNotifications(),
    openPrivacyPolicy: () => Promise.resolve(window.open(`${apiUrl}/privacy`)),
    openSettings: grantBrowserPermissions,
    photos: createBrowserPhotos(),
    shareEvents: createSocketShareEvents(apiUrl),
    shareSheet: createBrowserShareSheet(),
    storage: createBrowserStorage(),
    textRecognizer: createBrowserTextRecognizer(),
    // A browser's `Date` follows the system's zone without a reload.
    timeZone: { reloadAppIfChanged: () => Promise.resolve() },
    tokenStorage: createBrowserTokenStorage(),
    viewCapture: createBrowserViewCapture(),
  };
}
