import type { ReactNode } from 'react';

import { Fox } from '@/components/fox/fox';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { formatStopwatch } from '@/domain/text/format-stopwatch';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { createThemedStyles } from '@/providers/theme-context';

import type { ActiveTimer } from '../hooks/use-active-timer';
import { useElapsedMs } from '../hooks/use-elapsed-ms';
import { useTimerControls } from '../hooks/use-timer-controls';

export function TimerBarContent({ timer, book }: ActiveTimer): ReactNode {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const { pauseActiveTimer, resumeActiveTimer } = useTimerControls();
  const elapsedTime = formatStopwatch(useElapsedMs(timer));
  const statusText = `${timer.running ? 'Reading' : 'Paused'} · ${elapsedTime}`;
  return (
    <Row gap="md" style={styles.bar}>
      <Touchable
        aria-label={`Open timer: ${book.title}`}
        accessibilityHint={statusText}
        onPress={() => navigation.navigate('Timer')}
        style={styles.summary}
      >
        <Fox pose={timer.running ? 'reading' : 'sleeping'} size={MIN_TOUCH_SIZE} />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {book.title}
          </Text>
          <Text variant="label" color={timer.running ? 'primary' : 'accent'} numberOfLines={1}>
            {statusText}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={timer.running ? 'pause' : 'play'}
        label={timer.running ? 'Pause timer' : 'Resume timer'}
        variant="tonal"
        onPress={timer.running ? pauseActiveTimer : resumeActiveTimer}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
