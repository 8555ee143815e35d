import type { Services } from '@/services/services';
import { FakeBilling } from '@dev/fake-billing';
import { InMemoryServer } from '@dev/server/in-memory-server';
import { MemoryStorage } from '@dev/stand-ins/memory-storage';
import { createTestId } from '@test/builders/change-context';

import { FakeBarcodeScanner } from './fake-barcode-scanner';
import { FakeClipboard } from './fake-clipboard';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { FakeFilePicker } from './fake-file-picker';
import { FakeFiles } from './fake-files';
import { FakeLiveActivity } from './fake-live-activity';
import { FakeNetwork } from './fake-network';
import { FakeNotifications } from './fake-notifications';
import { FakePhotos } from './fake-photos';
import { FakeShareSheet } from './fake-share-sheet';
import { FakeTextRecognizer } from './fake-text-recognizer';
import { FakeTokenStorage } from './fake-token-storage';
import { FakeViewCapture } from './fake-view-capture';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns `Services` as concrete fakes, plus `server`. Share a server to simulate two phones. */
export function createFakeServices(server = new InMemoryServer()) {
  const services = {
    api: server.createApiClient(),
    barcodeScanner: new FakeBarcodeScanner(),
    billing: new FakeBilling(),
    clipboard: new FakeClipboard(),
    createId: createTestId,
    dateTimePicker: new FakeDateTimePicker(),
    filePicker: new FakeFilePicker(),
    files: new FakeFiles(),
    liveActivity: new FakeLiveActivity(),
    network: new FakeNetwork(),
    notifications: new FakeNotifications(),
    openPrivacyPolicy: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    photos: new FakePhotos(),
    shareEvents: server.shareEvents,
    shareSheet: new FakeShareSheet(),
    storage: new MemoryStorage(),
    textRecognizer: new FakeTextRecognizer(),
    timeZone: { reloadAppIfChanged: jest.fn(async () => {}) },
    tokenStorage: new FakeTokenStorage(),
    viewCapture: new FakeViewCapture(),
  } satisfies Services;
  return { ...services, server };
}
