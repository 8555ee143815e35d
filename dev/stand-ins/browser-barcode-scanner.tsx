import type { BarcodeScanner, ScannerViewProps } from '@/services/barcode-scanner/barcode-scanner';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createBrowserPermission } from './browser-permission';
import { CameraScene } from './camera-scene';
import { getPreviewSetting } from './preview-settings';

function ScannerView({ isTorchOn, onScan, onMountError, style }: ScannerViewProps): ReactElement {
  const [text, setText] = useState('');
  useEffect(() => {
    if (getPreviewSetting('preview.camera') === 'unavailable') onMountError();
  }, [onMountError]);

  function emitScan(): void {
    onScan(text);
    setText('');
  }

  return (
    <View style={[styles.container, style]}>
      <CameraScene />
      {isTorchOn && <View style={[StyleSheet.absoluteFill, styles.torch]} />}
      <TextInput
        aria-label="Simulated barcode"
        placeholder="Simulated barcode"
        placeholderTextColor="#b8b8b8"
        value={text}
        onChangeText={setText}
        onSubmitEditing={emitScan}
        style={styles.input}
      />
    </View>
  );
}

export function createBrowserBarcodeScanner(): BarcodeScanner {
  return { ...createBrowserPermission('preview.cameraPermission'), ScannerView };
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', alignItems: 'center', backgroundColor: '#000000' },
  torch: { backgroundColor: '#fff4d61f' },
  input: {
    position: 'absolute',
    top: 0,
    width: 140,
    height: 20,
    borderBottomLeftRadius: 10,
    borderBottomRightRadius: 10,
    backgroundColor: '#00000080',
    color: '#ffffff',
    fontSize: 11,
    textAlign: 'center',
  },
});
