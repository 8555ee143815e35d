import { Camera, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { toPermissionStatus } from '../permission-status';
import type { BarcodeScanner, ScannerViewProps } from './barcode-scanner';

// An iPhone Pro cannot focus below about 18 cm, so a barcode must fill the frame from further away.
// The zoom factor is videoMaxZoomFactor ** IOS_ZOOM: 1.4 for a maximum of 16, and 1.8 for 128.
const IOS_ZOOM = 0.12;

function ScannerView({
  barcodeKinds,
  isTorchOn,
  onScan,
  onMountError,
  style,
}: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      zoom={Platform.OS === 'ios' ? IOS_ZOOM : 0}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: barcodeKinds }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onMountError}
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
