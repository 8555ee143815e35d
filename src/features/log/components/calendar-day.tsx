import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BookCover, COVER_HEIGHT_RATIO } from '@/components/books/book-cover';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/layout';
import { type LocalDate, parseLocalDate } from '@/domain/local-date';
import type { HistoryEntry } from '@/domain/reading/history';
import { formatShortDate } from '@/domain/text/format-date';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { createThemedStyles } from '@/providers/theme-context';

interface CalendarDayProps {
  date: LocalDate;
  today: LocalDate;
  entries: readonly HistoryEntry[];
  isSelected: boolean;
  onPress: () => void;
}

/** A day's number above the covers of up to two of its books. A day without any is not a control. */
export function CalendarDay({
  date,
  today,
  entries,
  isSelected,
  onPress,
}: CalendarDayProps): ReactNode {
  const styles = useStyles();
  const coverWidth = useIsTwoPane() ? 48 : 28;
  const books = [...new Set(entries.map(({ book }) => book))];
  const [firstBook, secondBook] = books;
  const dayNumber = (
    <View style={[styles.number, date === today && styles.todayNumber]}>
      <Text variant="footnote" color={date === today ? 'onPrimary' : 'textMuted'}>
        {parseLocalDate(date).getDate()}
      </Text>
    </View>
  );

  if (firstBook === undefined) {
    return (
      <View style={styles.day}>
        {dayNumber}
        <View style={[styles.emptyCover, { width: coverWidth }]} />
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${formatShortDate(date, today)}: ${books.map(({ title }) => title).join(', ')}`}
      accessibilityState={{ selected: isSelected }}
      haptic="selection"
      onPress={onPress}
      style={[styles.day, isSelected && styles.selectedDay]}
    >
      {dayNumber}
      <View>
        {secondBook && (
          <View style={styles.secondCover}>
            <BookCover book={secondBook} width={coverWidth} />
          </View>
        )}
        <BookCover book={firstBook} width={coverWidth} />
        {entries.some(({ session }) => session === null) && (
          <View style={styles.finishMark}>
            <Icon name="checkmark" size={11} color="onGradient" />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  day: { alignItems: 'center', gap: 2, paddingTop: 2, paddingBottom: 6, borderRadius: RADII.tag },
  selectedDay: { backgroundColor: colors.primaryContainer },
  number: { paddingHorizontal: SPACING.sm, borderRadius: RADII.round },
  todayNumber: { backgroundColor: colors.primary },
  emptyCover: {
    aspectRatio: 1 / COVER_HEIGHT_RATIO,
    borderRadius: RADII.thumbnail,
    backgroundColor: colors.background,
  },
  secondCover: { position: 'absolute', left: 5, transform: [{ rotate: '9deg' }, { scale: 0.92 }] },
  finishMark: {
    position: 'absolute',
    right: -SPACING.xs,
    bottom: -SPACING.xs,
    padding: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.streak,
  },
}));
