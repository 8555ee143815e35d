import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/stack';
import type { Goal, GoalFields } from '@/domain/goals/goal';
import { type GoalFormValues, SUGGESTED_TARGETS } from '@/domain/goals/goal-form';
import { formatNumber } from '@/domain/text/format-number';

const TYPE_OPTIONS: ChipOption<Goal['type']>[] = [
  { value: 'books', label: 'Books', icon: 'library' },
  { value: 'pages', label: 'Pages', icon: 'document-text' },
];

const PERIOD_OPTIONS: ChipOption<Goal['period']>[] = [
  { value: 'year', label: 'This year' },
  { value: 'month', label: 'This month' },
];

interface GoalFormFieldsProps {
  control: Control<GoalFormValues, unknown, GoalFields>;
}

export function GoalFormFields({ control }: GoalFormFieldsProps): ReactNode {
  const { field: typeField } = useController({ control, name: 'type' });
  const { field: periodField } = useController({ control, name: 'period' });
  const { field: targetField } = useController({ control, name: 'target' });
  const targetOptions = SUGGESTED_TARGETS[typeField.value][periodField.value].map((target) => ({
    value: String(target),
    label: formatNumber(target),
  }));
  const countedItem = typeField.value === 'books' ? 'book you finish' : 'page you log';

  return (
    <>
      <Column gap="sm">
        <ChipGroup
          label="What to count"
          options={TYPE_OPTIONS}
          value={typeField.value}
          isSegmented
          onChange={typeField.onChange}
        />
        <ChipGroup
          label="Period"
          options={PERIOD_OPTIONS}
          value={periodField.value}
          isSegmented
          onChange={periodField.onChange}
        />
      </Column>
      <FormTextField
        control={control}
        name="target"
        label={`How many ${typeField.value}?`}
        hint={`Every ${countedItem} this ${periodField.value} counts.`}
        inputMode="numeric"
      />
      <ChipGroup
        label="Suggested targets"
        options={targetOptions}
        value={targetField.value}
        isSegmented
        onChange={targetField.onChange}
      />
    </>
  );
}
