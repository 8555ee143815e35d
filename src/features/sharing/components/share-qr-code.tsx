import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { QR_CODE_COLORS } from '@/constants/sharing-colors';

const QUIET_ZONE_RATIO = 0.08;

export function ShareQrCode({ url, size }: { url: string; size: number }): ReactNode {
  const quietZone = size * QUIET_ZONE_RATIO;
  return (
    <View
      accessible
      role="img"
      aria-label="QR code of the link"
      style={[styles.frame, { padding: quietZone, borderRadius: quietZone }]}
    >
      <QRCode
        value={url}
        size={size}
        color={QR_CODE_COLORS.foreground}
        backgroundColor={QR_CODE_COLORS.background}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: QR_CODE_COLORS.background },
});
