import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Row } from '@/components/ui/stack';

import { NUMBER_INPUT_PROPS } from './number-input-props';

interface NumberFormProps {
  label: string;
  hint: string;
  schema: z.ZodType<number, string>;
  initialValue?: number | null;
  onSubmit: (value: number) => void;
  onCancel: () => void;
}

/** Asks for one whole number. */
export function NumberForm({
  label,
  hint,
  schema,
  initialValue,
  onSubmit,
  onCancel,
}: NumberFormProps): ReactNode {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: String(initialValue ?? '') },
  });
  // On iOS, `selectTextOnFocus` applies to the focus command but not to `autoFocus`.
  useEffect(() => setFocus('value'), [setFocus]);

  function submitForm(): void {
    void handleSubmit(({ value }) => onSubmit(value))();
  }

  return (
    <>
      <FormTextField
        {...NUMBER_INPUT_PROPS}
        control={control}
        name="value"
        label={label}
        hint={hint}
        onSubmitEditing={submitForm}
      />
      <Row gap="sm">
        <Button label="Cancel" variant="outlined" isFlexible onPress={onCancel} />
        <Button label="Confirm" isFlexible onPress={submitForm} />
      </Row>
    </>
  );
}
