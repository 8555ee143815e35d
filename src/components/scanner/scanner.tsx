import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/providers/services-context';
import { ThemeProvider } from '@/providers/theme-provider';

import { CameraPermissionPrompt } from './camera-permission-prompt';
import { ScanFrame } from './scan-frame';
import { ScannerCaption, type ScannerCaptionProps } from './scanner-caption';
import { useDistinctScans } from './use-distinct-scans';
import { useIsInBackground } from './use-is-in-background';
import { IconButton } from '../ui/icon-button';

export interface ScannerProps {
  barcodeKind: 'ean13' | 'qr';
  /** Called once for each time a barcode comes into view. */
  onScan: (text: string) => void;
  caption?: ScannerCaptionProps;
  /** Keeps the preview running, but reports no barcode. */
  isPaused?: boolean;
  /** Replaces the default header. `torchButton` is null without the camera permission. */
  renderHeader?: (torchButton: ReactNode) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The camera preview with its frame, torch and permission states, dark in both colour schemes.
 * It releases the camera while its screen is unfocused or the app is in the background.
 */
export function Scanner({
  barcodeKind,
  onScan,
  caption,
  isPaused = false,
  renderHeader = renderTorchHeader,
  style,
}: ScannerProps): ReactNode {
  const { ScannerView } = useServices().barcodeScanner;
  const { status, requestPermission } = usePermission('barcodeScanner');
  const isFocused = useIsFocused();
  const isInBackground = useIsInBackground();
  const handleScan = useDistinctScans(onScan, isPaused);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isGranted = status === 'granted';

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
      variant={isTorchOn ? 'primary' : 'outlined'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeProvider appearance="dark">
      <View style={[styles.scanner, style]}>
        {isGranted && isFocused && !isInBackground && (
          <ScannerView
            barcodeKinds={[barcodeKind]}
            isTorchOn={isTorchOn}
            onScan={handleScan}
            style={StyleSheet.absoluteFill}
          />
        )}
        {renderHeader(isGranted ? torchButton : null)}
        {isGranted && <ScanFrame isSquare={barcodeKind === 'qr'} />}
        {isGranted && caption && <ScannerCaption {...caption} />}
        {status !== undefined && !isGranted && (
          <CameraPermissionPrompt status={status} onRequest={requestPermission} />
        )}
      </View>
    </ThemeProvider>
  );
}

function renderTorchHeader(torchButton: ReactNode): ReactNode {
  return torchButton !== null && <View style={styles.torchHeader}>{torchButton}</View>;
}

const styles = StyleSheet.create({
  scanner: { flex: 1, overflow: 'hidden', backgroundColor: COLORS.dark.background },
  torchHeader: { alignSelf: 'flex-end', marginTop: SPACING.md, marginRight: SPACING.md },
});
