import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';

import { toPermissionStatus } from '../permission-status';
import type { BarcodeScanner, ScannerViewProps } from './barcode-scanner';

function ScannerView({ barcodeKinds, isTorchOn, onScan, style }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: barcodeKinds }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export function createExpoBarcodeScanner(): BarcodeScanner {
  return {
    getPermissionStatus: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
    requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
    ScannerView,
  };
}
