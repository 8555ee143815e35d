import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateButton } from './date-button';
import { FieldError } from './field-error';
import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

interface FormDateFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  /** Adds a button that sets the value to null. */
  isClearable?: boolean;
}

/** A labelled DateButton bound to a react-hook-form value and its validation error. */
export function FormDateField<Values extends FieldValues>({
  control,
  name,
  label,
  isClearable = false,
}: FormDateFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      <Row gap="sm">
        <DateButton label={label} value={field.value} onChange={field.onChange} isFlexible />
        {isClearable && field.value !== null && (
          <IconButton
            icon="close"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {fieldState.error?.message !== undefined && <FieldError message={fieldState.error.message} />}
    </Column>
  );
}
