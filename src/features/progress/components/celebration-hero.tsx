import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Fox } from '@/components/fox/fox';
import { Column } from '@/components/ui/stack';
import { RADII, SPACING } from '@/constants/layout';
import { useColors } from '@/providers/theme-context';

import { Confetti } from './confetti';

// Reanimated skips layout animations when the system asks for reduced motion.
const ENTERING_ANIMATION = ZoomIn.delay(200).springify();

/** The fox beside `children`, the cover or medal being celebrated. Decorative. */
export function CelebrationHero({ children }: PropsWithChildren): ReactNode {
  const colors = useColors();
  return (
    <Column aria-hidden align="center" justify="center" style={styles.hero}>
      <View style={[styles.circle, { backgroundColor: colors.primaryContainer }]} />
      <Confetti />
      <Animated.View entering={ENTERING_ANIMATION} style={styles.artwork}>
        <View style={styles.subject}>{children}</View>
        <Fox pose="celebrating" size={132} />
      </Animated.View>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { height: 232 },
  circle: { position: 'absolute', width: 208, height: 208, borderRadius: RADII.round },
  artwork: { flexDirection: 'row', alignItems: 'flex-end', paddingLeft: SPACING.md },
  subject: {
    zIndex: -1,
    marginRight: -SPACING.xl,
    marginBottom: SPACING.sm,
    transform: [{ rotate: '-7deg' }],
  },
});
