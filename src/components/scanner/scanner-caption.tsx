import type { ReactNode } from 'react';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { createThemedStyles } from '@/providers/theme-context';

import { Icon, type IconName } from '../ui/icon';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';

export interface ScannerCaptionProps {
  icon: IconName;
  text: string;
}

/** A hint or status over the camera preview, on an opaque background that keeps its contrast. */
export function ScannerCaption({ icon, text }: ScannerCaptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.caption}>
      <Icon name={icon} size={17} />
      <Text variant="label" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  caption: {
    alignSelf: 'center',
    maxWidth: '90%',
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.chip,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
}));
