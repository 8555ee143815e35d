import { fireEventAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { BarcodeScanner, ScannerViewProps } from '@/services/barcode-scanner/barcode-scanner';

import { FakePermission } from './fake-permission';

const TEST_ID = 'scanner-view';
const QUERY_OPTIONS = { includeHiddenElements: true };

export class FakeBarcodeScanner extends FakePermission implements BarcodeScanner {
  ScannerView = (props: ScannerViewProps) => <View testID={TEST_ID} {...props} />;

  /** The props of the mounted `ScannerView`, or undefined when there is none. */
  get viewProps() {
    return screen.queryByTestId(TEST_ID, QUERY_OPTIONS)?.props as ScannerViewProps | undefined;
  }

  async scanBarcode(text: string) {
    await fireEventAsync(screen.getByTestId(TEST_ID, QUERY_OPTIONS), 'scan', text);
  }

  async emitMountError() {
    await fireEventAsync(screen.getByTestId(TEST_ID, QUERY_OPTIONS), 'mountError');
  }
}
