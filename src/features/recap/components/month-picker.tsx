import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { Stepper } from '@/components/ui/stepper';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { getMonthKey, getYearKey, type LocalDate } from '@/domain/local-date';
import { formatPeriod, listMonthKeys, type PeriodKey } from '@/domain/period';
import { useIsLargeText } from '@/hooks/use-is-large-text';

interface MonthPickerProps {
  selectedMonthKey: PeriodKey;
  yearKeys: readonly PeriodKey[];
  today: LocalDate;
  onSelect: (monthKey: PeriodKey) => void;
}

export function MonthPicker({
  selectedMonthKey,
  yearKeys,
  today,
  onSelect,
}: MonthPickerProps): ReactNode {
  const [yearKey, setYearKey] = useState(getYearKey(selectedMonthKey));
  const isLargeText = useIsLargeText();
  const monthKeys = listMonthKeys(yearKey).filter((monthKey) => monthKey <= getMonthKey(today));
  return (
    <>
      <Stepper
        unitName="year"
        title={yearKey}
        values={yearKeys}
        value={yearKey}
        onChange={setYearKey}
      />
      <Row role="radiogroup" aria-label="Month" isWrapping style={styles.grid}>
        {monthKeys.map((monthKey) => (
          <View key={monthKey} style={[styles.cell, isLargeText && styles.wideCell]}>
            <Chip
              role="radio"
              label={formatPeriod(monthKey, 'MMM')}
              isSelected={monthKey === selectedMonthKey}
              onPress={() => onSelect(monthKey)}
            />
          </View>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // The height of three rows, so that the sheet keeps its size in a year with fewer months.
  grid: { minHeight: 3 * (MIN_TOUCH_SIZE + SPACING.sm), margin: -SPACING.xs },
  cell: { width: '25%', padding: SPACING.xs },
  wideCell: { width: '33%' },
});
