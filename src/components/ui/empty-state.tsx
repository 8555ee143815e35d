import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

import { Column } from './stack';
import { Text } from './text';
import { Fox, type FoxPose } from '../fox/fox';

const MAX_ILLUSTRATION_SIZE = 240;
const COMPACT_ILLUSTRATION_SCALE = 0.56;

interface EmptyStateProps extends PropsWithChildren {
  pose: FoxPose;
  title: string;
  message: string;
  /** For a part of a screen, or a screen that shows the keyboard. */
  isCompact?: boolean;
}

/** An empty, error, offline or permission state. `children` are the buttons of the next step. */
export function EmptyState({
  pose,
  title,
  message,
  isCompact = false,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const fullSize = Math.min(MAX_ILLUSTRATION_SIZE, height / 4);
  const size = isCompact ? fullSize * COMPACT_ILLUSTRATION_SCALE : fullSize;
  return (
    <Column gap="gutter" align="center" justify="center" style={styles.container}>
      <Column
        align="center"
        justify="center"
        style={[styles.circle, { width: size, height: size }]}
      >
        <Fox pose={pose} size={size * 0.82} />
      </Column>
      <Column gap="xs" style={styles.content}>
        <Text role="heading" variant={isCompact ? 'heading' : 'headline'} align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children && (
        <Column gap="sm" style={styles.content}>
          {children}
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flexGrow: 1, paddingVertical: SPACING.sm },
  circle: { borderRadius: RADII.round, backgroundColor: colors.primaryContainer },
  content: { width: '100%', maxWidth: 380 },
}));
