import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import type { LocalDate } from '@/domain/local-date';
import {
  formatPeriod,
  getPeriodEnd,
  getPeriodKey,
  getPeriodUnit,
  type PeriodKey,
  type PeriodUnit,
} from '@/domain/period';

import { MonthPicker } from './month-picker';

const UNIT_OPTIONS: ChipOption<PeriodUnit>[] = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

interface PeriodSelectorProps {
  periodKey: PeriodKey;
  yearKeys: readonly PeriodKey[];
  today: LocalDate;
  onChange: (periodKey: PeriodKey) => void;
}

export function PeriodSelector({
  periodKey,
  yearKeys,
  today,
  onChange,
}: PeriodSelectorProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const unit = getPeriodUnit(periodKey);

  function selectUnit(nextUnit: PeriodUnit): void {
    const periodEnd = getPeriodEnd(periodKey);
    const latestDate = periodEnd < today ? periodEnd : today;
    onChange(getPeriodKey(latestDate, nextUnit));
  }

  function selectPeriod(nextPeriodKey: PeriodKey): void {
    setIsSheetOpen(false);
    onChange(nextPeriodKey);
  }

  return (
    <Row gap="sm">
      <Column isFlexible>
        <ChipGroup
          label="Period"
          options={UNIT_OPTIONS}
          value={unit}
          isSegmented
          onChange={selectUnit}
        />
      </Column>
      <Button
        label={formatPeriod(periodKey, 'MMM yyyy')}
        accessibilityLabel={`Choose a ${unit}: ${formatPeriod(periodKey)}`}
        icon="calendar-outline"
        variant="outlined"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={styles.periodButton}
      />
      {isSheetOpen && (
        <Sheet title={`Choose a ${unit}`} onClose={() => setIsSheetOpen(false)}>
          {unit === 'month' ? (
            <MonthPicker
              selectedMonthKey={periodKey}
              yearKeys={yearKeys}
              today={today}
              onSelect={selectPeriod}
            />
          ) : (
            <ChipGroup
              label="Year"
              options={yearKeys.map((yearKey) => ({ value: yearKey, label: yearKey }))}
              value={periodKey}
              isSegmented
              onChange={selectPeriod}
            />
          )}
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Wide enough for a month, so that switching the unit does not move the chips.
  periodButton: { minWidth: 128 },
});
