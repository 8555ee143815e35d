import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/form-text-field';
import { ListRow } from '@/components/ui/list-row';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';

import type { BookFieldProps } from '../../hooks/use-book-form';

const UNITS = [
  { unit: 'hours', label: 'Hours' },
  { unit: 'minutes', label: 'Minutes' },
] as const;

interface DurationFieldProps extends BookFieldProps {
  name: 'durationMinutes' | 'estMinutes';
  title: string;
  description: string;
}

export function DurationField({
  control,
  name,
  title,
  description,
}: DurationFieldProps): ReactNode {
  return (
    <Column style={styles.field}>
      <ListRow title={title} description={description} />
      <Row gap="md" align="flex-start">
        {UNITS.map(({ unit, label }) => (
          <FormTextField
            key={unit}
            control={control}
            name={`${name}.${unit}`}
            label={label}
            aria-label={`${title}, ${unit}`}
            placeholder="0"
            inputMode="numeric"
            maxLength={3}
            isFlexible
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: SPACING.lg },
});
