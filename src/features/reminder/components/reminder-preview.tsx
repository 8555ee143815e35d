import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';

import { Fox } from '@/components/fox/fox';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { GRADIENTS, SHADOWS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

import { REMINDER_CONTENT } from '../reminder-content';

/** Shows the notification as it will arrive. `time` is null while the reminder is off. */
export function ReminderPreview({ time }: { time: string | null }): ReactNode {
  const styles = useStyles();
  return (
    <LinearGradient colors={GRADIENTS.teal} style={styles.preview}>
      <Column align="center">
        <Fox pose="reading" size={132} />
        <Text variant="headline" color="onGradient" align="center">
          {time === null ? 'A gentle nudge to read' : `See you at ${time}`}
        </Text>
      </Column>
      <Row gap="md" style={styles.notification}>
        <Fox pose="head" size={36} />
        <Column isFlexible>
          <Text variant="label">{REMINDER_CONTENT.title}</Text>
          <Text variant="caption" color="textMuted">
            {REMINDER_CONTENT.body}
          </Text>
        </Column>
      </Row>
    </LinearGradient>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { alignItems: 'center', gap: SPACING.lg, padding: SPACING.lg, borderRadius: RADII.card },
  notification: {
    width: '100%',
    maxWidth: 380,
    padding: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
}));
