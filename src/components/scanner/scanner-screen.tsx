import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/layout';
import { SCANNER_SCRIM_GRADIENT } from '@/constants/scanner-colors';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { createThemedStyles } from '@/providers/theme-context';

import { Scanner, type ScannerProps } from './scanner';
import { contentStyles } from '../ui/content-styles';
import { ScreenHeader } from '../ui/screen-header';

const SCRIM_HEIGHT = 120;

interface ScannerScreenProps
  extends PropsWithChildren, Omit<ScannerProps, 'renderHeader' | 'style'> {
  title: string;
  /** Gives the panel a fixed size and no scroll view, for `children` that contain a list. */
  hasList?: boolean;
}

/**
 * A full-screen scanner, used in place of `Screen`. `children` fill a panel below the camera, or
 * beside it on a landscape tablet. The panel does not avoid the keyboard: put text fields in a Sheet.
 */
export function ScannerScreen({
  title,
  hasList = false,
  children,
  ...scannerProps
}: ScannerScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isTwoPane = useIsTwoPane();
  const bottomPanelStyle = [styles.bottomPanel, hasList && styles.bottomListPanel];
  const insetStyle = {
    paddingTop: (isTwoPane ? insets.top : 0) + SPACING.gutter,
    paddingBottom: insets.bottom + SPACING.lg,
  };
  const contentStyle = [contentStyles.column, styles.panelContent, insetStyle];

  return (
    <View style={[styles.screen, isTwoPane && styles.sideBySide]}>
      {isFocused && <StatusBar style="light" />}
      <Scanner
        {...scannerProps}
        renderHeader={(torchButton) => (
          <>
            <LinearGradient
              colors={SCANNER_SCRIM_GRADIENT}
              style={[styles.scrim, { height: insets.top + SCRIM_HEIGHT }]}
            />
            <ScreenHeader title={title} backKind="close" actions={torchButton} />
          </>
        )}
        style={[{ paddingTop: insets.top }, isTwoPane ? styles.leftScanner : styles.topScanner]}
      />
      <View style={[styles.panel, isTwoPane ? styles.rightPanel : bottomPanelStyle]}>
        {hasList ? (
          <View style={[contentStyle, styles.listContent]}>{children}</View>
        ) : (
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
            {children}
          </ScrollView>
        )}
      </View>
    </View>
  );
}

// The scanner's negative margin extends the preview behind the panel's rounded corners.
const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  sideBySide: { flexDirection: 'row' },
  topScanner: { marginBottom: -RADII.sheet, paddingBottom: RADII.sheet },
  leftScanner: { marginRight: -RADII.sheet, paddingRight: RADII.sheet },
  panel: { overflow: 'hidden', borderTopLeftRadius: RADII.sheet, backgroundColor: colors.surface },
  bottomPanel: { maxHeight: '62%', borderTopRightRadius: RADII.sheet },
  bottomListPanel: { height: '56%' },
  rightPanel: { width: '42%', borderBottomLeftRadius: RADII.sheet },
  panelContent: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md },
  listContent: { flex: 1 },
}));
