import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Tag } from '@/components/ui/tag';

import { useProGate } from '../hooks/use-pro-gate';

/** Marks a control that needs Pro. A reader with Pro does not see it. */
export function ProTag({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { canCreatePro } = useProGate();
  return canCreatePro ? null : <Tag label="Pro" tone="accent" isOverlay style={style} />;
}
