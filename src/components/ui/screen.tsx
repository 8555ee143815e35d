import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useColorScheme } from '@/providers/theme-context';

// Reanimated skips layout animations when the system asks for reduced motion.
const ENTERING_ANIMATION = FadeInDown.duration(280);

interface ScreenProps extends PropsWithChildren {
  /** Drawn behind the content, and behind the system bars too. */
  backdrop?: ReactNode;
}

/** The root of every screen: its background, status bar style and safe area. */
export function Screen({ backdrop, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const colorScheme = useColorScheme();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  // The tab navigator applies the other insets.
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  const stackInsetStyle = {
    marginBottom: insets.bottom,
    marginLeft: insets.left,
    marginRight: insets.right,
  };

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />}
      {backdrop}
      <Animated.View
        entering={ENTERING_ANIMATION}
        style={[styles.content, { marginTop: insets.top }, !isInTab && stackInsetStyle]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
