import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

import { ListRow, type ListRowProps } from './list-row';
import { Touchable } from './touchable';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the control, because a platform switch is shorter than MIN_TOUCH_SIZE. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <View style={styles.thumb} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      accessibilityHint={rowProps.description}
      haptic="selection"
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.round, backgroundColor: colors.outline },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: RADII.round, backgroundColor: colors.surface },
}));
