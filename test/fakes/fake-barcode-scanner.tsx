import { fireEventAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { BarcodeScanner, ScannerViewProps } from '@/services/barcode-scanner/barcode-scanner';

import { FakePermission } from './fake-permission';

const TEST_ID = 'scanner-view';
const QUERY_OPTIONS = { includeHiddenElements: true };

/** `Scanner` mounts the camera in a deferred render, so an event must wait for it. */
function findScannerView() {
  return screen.findByTestId(TEST_ID, QUERY_OPTIONS);
}

export class FakeBarcodeScanner extends FakePermission implements BarcodeScanner {
  ScannerView = (props: ScannerViewProps) => <View testID={TEST_ID} {...props} />;

  /** The props of the mounted `ScannerView`, or undefined when there is none. */
  get viewProps() {
    return screen.queryByTestId(TEST_ID, QUERY_OPTIONS)?.props as ScannerViewProps | undefined;
  }

  async scanBarcode(text: string) {
    await fireEventAsync(await findScannerView(), 'scan', text);
  }

  async emitMountError() {
    await fireEventAsync(await findScannerView(), 'mountError');
  }
}
