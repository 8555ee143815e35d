import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { SPACING } from '@/constants/layout';
import type { TabName } from '@/constants/tabs';
import { createThemedStyles } from '@/providers/theme-context';

import { TabButton } from './tab-button';

interface TabBarProps extends BottomTabBarProps {
  isRail: boolean;
}

/** The bottom bar, or the side rail of a landscape tablet. */
export function TabBar({ state, navigation, insets, isRail }: TabBarProps): ReactNode {
  const styles = useStyles();

  function selectTab(route: Route<string>): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  const buttons = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      name={route.name as TabName}
      isSelected={index === state.index}
      isInRail={isRail}
      onPress={() => selectTab(route)}
    />
  ));

  if (isRail) {
    return (
      <View style={[styles.rail, { paddingTop: insets.top + SPACING.xl }]}>
        <Fox pose="head" size={52} />
        <View role="tablist" style={styles.railButtons}>
          {buttons}
        </View>
      </View>
    );
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {buttons}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  rail: {
    width: 96,
    alignItems: 'center',
    gap: SPACING.gutter,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  railButtons: { alignSelf: 'stretch', gap: SPACING.sm },
}));
