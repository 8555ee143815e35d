import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, RADII } from '@/constants/layout';
import { type LocalDate, parseLocalDate } from '@/domain/local-date';
import { createThemedStyles } from '@/providers/theme-context';

interface StreakDayProps {
  date: LocalDate;
  isToday: boolean;
  hasRead: boolean;
}

export function StreakDay({ date, isToday, hasRead }: StreakDayProps): ReactNode {
  const styles = useStyles();
  const weekdayName = format(parseLocalDate(date), 'EEEE');
  return (
    <Column
      accessible
      role="img"
      aria-label={`${weekdayName}: ${hasRead ? 'read' : 'no reading'}`}
      gap="xs"
      align="center"
    >
      <Column
        align="center"
        justify="center"
        style={[styles.mark, hasRead ? styles.filled : styles.empty, isToday && styles.today]}
      >
        {hasRead && <Icon name="checkmark" color="onGradient" />}
      </Column>
      <Text variant={isToday ? 'label' : 'caption'} color={isToday ? 'accent' : 'textMuted'}>
        {weekdayName.charAt(0)}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { width: 35, height: 35, borderRadius: RADII.chip },
  filled: { backgroundColor: colors.streak },
  empty: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed', borderColor: colors.outline },
  today: { borderColor: colors.streak },
}));
