import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Gradient } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

interface MetricTileProps {
  label: string;
  value: string;
  icon: IconName;
  gradient: Gradient;
}

export function MetricTile({ label, value, icon, gradient }: MetricTileProps): ReactNode {
  const styles = useStyles();
  return (
    <LinearGradient
      accessible
      role="group"
      // On iOS, LinearGradient does not translate `aria-label`.
      accessibilityLabel={`${label}: ${value}`}
      colors={gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 0.6, y: 1 }}
      style={styles.tile}
    >
      <Icon name={icon} size={88} color="onGradientContainer" style={styles.watermark} />
      <Column align="center" justify="center" style={styles.iconTile}>
        <Icon name={icon} size={16} color="onGradient" />
      </Column>
      <Text variant="headline" color="onGradient" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="label" color="onGradient">
        {label}
      </Text>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { flex: 1, padding: SPACING.lg, borderRadius: RADII.card, overflow: 'hidden' },
  watermark: { position: 'absolute', right: -14, bottom: -18, transform: [{ rotate: '14deg' }] },
  iconTile: {
    width: SPACING.xxl,
    height: SPACING.xxl,
    marginBottom: SPACING.xs,
    borderRadius: RADII.tag,
    backgroundColor: colors.onGradientContainer,
  },
}));
