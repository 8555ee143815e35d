import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';

import { useGuardedClose } from '@/hooks/use-discard-guard';

import { Button } from './ui/button';
import { FormTextField } from './ui/form-text-field';
import { Sheet } from './ui/sheet';

interface NameSheetProps {
  title: string;
  label: string;
  placeholder: string;
  hint?: string;
  submitLabel: string;
  schema: z.ZodType<{ name: string }, { name: string }>;
  initialName: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Asks for one name, and for confirmation before it discards a typed one. */
export function NameSheet({
  title,
  submitLabel,
  schema,
  initialName,
  onSubmit,
  onClose,
  ...fieldProps
}: NameSheetProps): ReactNode {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: initialName },
  });
  const requestClose = useGuardedClose(formState.isDirty, onClose);

  function submitForm(): void {
    void handleSubmit(({ name }) => onSubmit(name))();
  }

  return (
    <Sheet title={title} onClose={requestClose}>
      <FormTextField
        {...fieldProps}
        control={control}
        name="name"
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <Button label={submitLabel} onPress={submitForm} />
    </Sheet>
  );
}
