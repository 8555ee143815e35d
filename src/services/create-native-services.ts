import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createApiClient } from '@/lib/api/api-client';
import { createSocketShareEvents } from '@/lib/api/share-events';

import { createExpoBarcodeScanner } from './barcode-scanner/expo-barcode-scanner';
import { createExpoClipboard } from './clipboard/expo-clipboard';
import { createNativeDateTimePicker } from './date-time-picker/native-date-time-picker';
import { createExpoFilePicker } from './file-picker/expo-file-picker';
import { createExpoFiles } from './files/expo-files';
import { createAndroidLiveActivity } from './live-activity/android-live-activity';
import { createIosLiveActivity } from './live-activity/ios-live-activity';
import { createNetInfoNetwork } from './network/netinfo-network';
import { createExpoNotifications } from './notifications/expo-notifications';
import { createExpoPhotos } from './photos/expo-photos';
import type { Services } from './services';
import { createExpoShareSheet } from './share-sheet/expo-share-sheet';
import { createMmkvStorage } from './storage/mmkv-storage';
import { createExpoTextRecognizer } from './text-recognizer/expo-text-recognizer';
import { createExpoTimeZone } from './time-zone/expo-time-zone';
import { createSecureTokenStorage } from './token-storage/secure-token-storage';
import { createViewShotCapture } from './view-capture/view-shot-capture';

/** The adapters of a phone. Billing needs a build from a store, so the entry point adds it. */
export function createNativeServices(apiUrl: string): Omit<Services, 'billing'> {
  return {
    api: createApiClient({ baseUrl: apiUrl }),
    barcodeScanner: createExpoBarcodeScanner(),
    clipboard: createExpoClipboard(),
    createId: randomUUID,
    dateTimePicker: createNativeDateTimePicker(),
    filePicker: createExpoFilePicker(),
    files: createExpoFiles(),
    liveActivity:
      Platform.OS === 'ios'
        ? createIosLiveActivity(createMMKV({ id: 'live-activity' }))
        : createAndroidLiveActivity(),
    network: createNetInfoNetwork(),
    notifications: createExpoNotifications(),
    openPrivacyPolicy: () => openURL(`${apiUrl}/privacy`),
    openSettings,
    photos: createExpoPhotos(),
    shareEvents: createSocketShareEvents(apiUrl),
    shareSheet: createExpoShareSheet(),
    storage: createMmkvStorage(),
    textRecognizer: createExpoTextRecognizer(),
    timeZone: createExpoTimeZone(),
    tokenStorage: createSecureTokenStorage(),
    viewCapture: createViewShotCapture(),
  };
}
