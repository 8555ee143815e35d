import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/chip';
import { DateButton } from '@/components/ui/date-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getYearKey } from '@/domain/local-date';
import { useToday } from '@/hooks/use-today';

import { FieldGroup } from './field-group';
import type { BookFieldProps } from '../../hooks/use-book-form';

export function FinishDateField({ control }: BookFieldProps): ReactNode {
  const { field } = useController({ control, name: 'finishedOn' });
  const today = useToday();
  return (
    <FieldGroup label="Finished on">
      <Row gap="sm" isWrapping>
        <DateButton label="Finished on" value={field.value} onChange={field.onChange} />
        <Chip
          role="checkbox"
          label="Don't remember"
          isSelected={field.value === null}
          onPress={() => field.onChange(field.value === null ? today : null)}
        />
      </Row>
      <Text variant="caption" color="textMuted">
        {field.value === null
          ? 'It counts in your all-time totals, but in no year.'
          : `It counts towards ${getYearKey(field.value)}.`}
      </Text>
    </FieldGroup>
  );
}
