import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { isbnEntrySchema } from '@/domain/books/isbn-entry';

import { ISBN_INPUT_PROPS } from './isbn-input-props';
import { Button } from '../ui/button';
import { FormTextField } from '../ui/form-text-field';
import { Sheet } from '../ui/sheet';

interface IsbnEntrySheetProps {
  /** Called after `onClose`. A typed ISBN-10 arrives as its ISBN-13. */
  onSubmit: (isbn13: string) => void;
  onClose: () => void;
}

/** The alternative to scanning. It is open while mounted. */
export function IsbnEntrySheet({ onSubmit, onClose }: IsbnEntrySheetProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(isbnEntrySchema),
    defaultValues: { isbn: '' },
  });
  const submitForm = handleSubmit(({ isbn }) => {
    Keyboard.dismiss();
    onClose();
    onSubmit(isbn);
  });

  return (
    <Sheet title="Type the ISBN" onClose={onClose}>
      <FormTextField
        control={control}
        name="isbn"
        label="ISBN"
        placeholder="978…"
        hint="It's by the barcode, or on the copyright page."
        autoFocus
        {...ISBN_INPUT_PROPS}
        enterKeyHint="search"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label="Look up" icon="search" onPress={() => void submitForm()} />
    </Sheet>
  );
}
