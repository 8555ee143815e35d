import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from './chip';
import type { IconName } from './icon';
import { Row } from './stack';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
  icon?: IconName;
}

interface ChipGroupProps<Value> {
  /** Spoken by screen readers. */
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  role?: 'tab' | 'radio';
  /** Stretches the chips to fill the row. */
  isSegmented?: boolean;
}

/** Picks one of `options`. The chips wrap when they do not fit. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
  isSegmented = false,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Row role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} gap="sm" isWrapping>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={role}
          label={option.label}
          count={option.count}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isSegmented && styles.segment}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: { flexGrow: 1 },
});
