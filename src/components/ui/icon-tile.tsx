import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII } from '@/constants/layout';
import { useColors } from '@/providers/theme-context';

import { Icon, type IconName } from './icon';
import { type Tone, TONE_COLORS } from './tone';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactNode {
  const colors = useColors();
  const { container, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[container] }]}>
      <Icon name={icon} size={21} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    borderRadius: RADII.chip,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
