import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { PermissionStatus } from '../permission-status';

export interface ScannerViewProps {
  barcodeKinds: ('ean13' | 'qr')[];
  isTorchOn: boolean;
  /** Called many times a second while a barcode is in view, so ignore repeats. */
  onScan: (text: string) => void;
  /** Called when the camera fails to start. Remount the view to retry. */
  onMountError: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface BarcodeScanner {
  /** Reads the camera permission without prompting. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The camera preview. Mount it only with permission, and only while its screen has focus. */
  ScannerView: ComponentType<ScannerViewProps>;
}
