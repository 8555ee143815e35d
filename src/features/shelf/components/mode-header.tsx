import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import { useAndroidBack } from '@/hooks/use-android-back';

// The height of TabHeader, so the grid does not move when a mode starts.
const MIN_HEIGHT = 82;

interface ModeHeaderProps extends PropsWithChildren {
  closeLabel: string;
  onClose: () => void;
}

/** Replaces the tab's header during search or selection. Android's back button ends the mode. */
export function ModeHeader({ closeLabel, onClose, children }: ModeHeaderProps): ReactNode {
  useAndroidBack(onClose);
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon="chevron-back" label={closeLabel} onPress={onClose} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_HEIGHT,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
