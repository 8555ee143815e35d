import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { StyleProp, TextStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useColors } from '@/providers/theme-context';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'text', style }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
