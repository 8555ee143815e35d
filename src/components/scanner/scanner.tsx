import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { usePermission } from '@/hooks/use-permission';
import { useServices } from '@/providers/services-context';
import { ThemeProvider } from '@/providers/theme-provider';

import { CameraPermissionPrompt } from './camera-permission-prompt';
import { ScanFrame } from './scan-frame';
import { ScannerCaption, type ScannerCaptionProps } from './scanner-caption';
import { ScannerMessage } from './scanner-message';
import { useDistinctScans } from './use-distinct-scans';
import { useIsInBackground } from './use-is-in-background';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';

const CODE_NAMES = { ean13: 'ISBN', qr: 'code' };

export interface ScannerProps {
  barcodeKind: 'ean13' | 'qr';
  /** Called once for each time a barcode comes into view. */
  onScan: (text: string) => void;
  caption?: ScannerCaptionProps;
  /** Keeps the preview running, but reports no barcode. */
  isPaused?: boolean;
  /** Replaces the default header. `torchButton` is null while the camera is unavailable. */
  renderHeader?: (torchButton: ReactNode) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The camera preview with its frame, torch, permission and error states, dark in both colour schemes.
 * It releases the camera while its screen is unfocused or the app is in the background.
 * The caller must also offer manual entry of the code.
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
  const [hasMountError, setHasMountError] = useState(false);
  const isGranted = status === 'granted';
  const isAvailable = isGranted && !hasMountError;
  const isActive = isAvailable && isFocused && !isInBackground;
  // On Android, an unmounting ScannerView unbinds every camera of the process. Deferring the mount
  // by one commit lets the previous screen's view unmount first.
  const canMountCamera = useDeferredValue(isActive, false);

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
        {isActive && canMountCamera && (
          <ScannerView
            barcodeKinds={[barcodeKind]}
            isTorchOn={isTorchOn}
            onScan={handleScan}
            onMountError={() => setHasMountError(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
        {renderHeader(isAvailable ? torchButton : null)}
        {isAvailable && <ScanFrame isSquare={barcodeKind === 'qr'} />}
        {isAvailable && caption && <ScannerCaption {...caption} />}
        {isGranted && hasMountError && (
          <ScannerMessage
            pose="sleeping"
            title="The camera didn't start"
            message={`Another app may be using it. Try again, or type the ${CODE_NAMES[barcodeKind]}.`}
          >
            <Button
              label="Try again"
              icon="refresh"
              isCompact
              onPress={() => setHasMountError(false)}
            />
          </ScannerMessage>
        )}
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
