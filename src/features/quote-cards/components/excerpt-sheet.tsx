import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { excerptFormSchema } from '@/domain/quotes/quote-form';
import { useGuardedClose } from '@/hooks/use-discard-guard';

interface ExcerptSheetProps {
  quoteText: string;
  initialText: string;
  /** Receives null for the whole quote. */
  onChange: (excerptText: string | null) => void;
  onClose: () => void;
}

export function ExcerptSheet({
  quoteText,
  initialText,
  onChange,
  onClose,
}: ExcerptSheetProps): ReactNode {
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(excerptFormSchema),
    defaultValues: { text: initialText },
  });
  const requestClose = useGuardedClose(formState.isDirty, onClose);

  function applyExcerpt({ text }: { text: string }): void {
    onChange(text === quoteText ? null : text);
    onClose();
  }

  return (
    <Sheet title="Choose an excerpt" onClose={requestClose}>
      <FormTextField
        control={control}
        name="text"
        label="Text on the card"
        hint="The quote in your journal stays whole."
        multiline
        numberOfLines={6}
        style={styles.field}
      />
      <Row gap="sm">
        <Button
          label="Whole quote"
          variant="tonal"
          isFlexible
          onPress={() => setValue('text', quoteText)}
        />
        <Button label="Use this" isFlexible onPress={() => void handleSubmit(applyExcerpt)()} />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  field: { height: 170 },
});
