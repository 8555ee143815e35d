import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, use, useEffect, useRef } from 'react';
import { Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADII, SPACING } from '@/constants/layout';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useDismissedKeyboard } from '@/hooks/use-dismissed-keyboard';
import { createThemedStyles } from '@/providers/theme-context';

import { IsInSheetContext, SetOpenSheetCountContext } from './sheet-context';
import { Text } from './text';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Called by the backdrop, a downward drag and Android's back button. Unmount the sheet in it. */
  onClose: () => void;
  /** Replaces the visible title. */
  header?: ReactNode;
  /** For `children` that have their own heading. Screen readers still get `title`. */
  isTitleHidden?: boolean;
  /** Uses the full width on a tablet. */
  isWide?: boolean;
}

/**
 * A modal bottom sheet, open while mounted. It fits its content and scrolls when that is taller.
 * Keep a text input's state inside `children`: Portal delivers new props one commit late, and a
 * late `value` moves the caret.
 */
export function Sheet({
  title,
  onClose,
  header,
  isTitleHidden = false,
  isWide = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  // BottomSheet moves only for a keyboard that opens after it has mounted.
  const isKeyboardDismissed = useDismissedKeyboard();
  const isTitleVisible = header === undefined && !isTitleHidden;

  function requestClose(): void {
    Keyboard.dismiss();
    onClose();
  }

  function handleDragClose(): void {
    // `onClose` may keep the sheet mounted, for example to ask about unsaved text.
    sheetRef.current?.expand();
    requestClose();
  }

  useAndroidBack(requestClose);
  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);

  if (!isKeyboardDismissed) return null;
  return (
    <Portal>
      <View
        role="dialog"
        aria-label={title}
        accessibilityViewIsModal
        onAccessibilityEscape={requestClose}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View entering={FadeIn} style={StyleSheet.absoluteFill}>
          <Pressable
            role="button"
            aria-label="Dismiss"
            onPress={requestClose}
            style={styles.backdrop}
          />
        </Animated.View>
        <BottomSheet
          ref={sheetRef}
          // The defaults merge the content into one adjustable element for screen readers.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          topInset={insets.top + SPACING.sm}
          onClose={handleDragClose}
          style={{ marginHorizontal: isWide ? 0 : Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + SPACING.gutter }]}>
              {header}
              {isTitleVisible && (
                <Text role="heading" variant="heading">
                  {title}
                </Text>
              )}
              <IsInSheetContext value>{children}</IsInSheetContext>
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
}

function SheetBackground(): ReactNode {
  const styles = useStyles();
  return <View style={[StyleSheet.absoluteFill, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    width: 40,
    height: 5,
    alignSelf: 'center',
    marginVertical: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
}));
