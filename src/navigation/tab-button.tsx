import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { getTabRoleProps } from '@/components/ui/tab-role-props';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { TabName } from '@/constants/tabs';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/providers/theme-context';

const TAB_ICONS = {
  Shelf: 'library',
  Log: 'time',
  Quotes: 'chatbox-ellipses',
  Stats: 'stats-chart',
  Profile: 'person',
} as const;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  isInRail: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, isInRail, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  const icon = TAB_ICONS[name];
  return (
    <Touchable
      {...getTabRoleProps(isSelected)}
      aria-label={name}
      haptic="selection"
      onPress={onPress}
      style={[styles.button, !isInRail && styles.barButton]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={23} color={color} />
      </View>
      <Text variant="footnote" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  barButton: { flex: 1 },
  indicator: {
    width: 56,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconButton,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
