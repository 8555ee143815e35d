import type { ReactNode } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';

import { ChipGroup } from '@/components/ui/chip-group';
import { ListCard } from '@/components/ui/list-card';
import { SwitchRow } from '@/components/ui/switch-row';
import { BOOK_FORMATS } from '@/domain/books/book';
import { FORMAT_LABELS } from '@/domain/books/book-labels';

import { DurationField } from './duration-field';
import { FieldGroup } from './field-group';
import type { BookFieldProps } from '../../hooks/use-book-form';

const FORMAT_OPTIONS = BOOK_FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] }));

/** The fields that describe the reader's own copy of the book. */
export function CopyFields({ control }: BookFieldProps): ReactNode {
  const { field: format } = useController({ control, name: 'format' });
  const { field: owned } = useController({ control, name: 'owned' });
  const { errors } = useFormState({ control });
  const status = useWatch({ control, name: 'status' });
  return (
    <>
      <FieldGroup label="Format">
        <ChipGroup
          label="Format"
          options={FORMAT_OPTIONS}
          value={format.value}
          onChange={format.onChange}
          isSegmented
        />
      </FieldGroup>
      <ListCard>
        {(format.value === 'audio' || errors.durationMinutes !== undefined) && (
          <DurationField
            control={control}
            name="durationMinutes"
            title="Audiobook length"
            description="Shows how far through you are"
          />
        )}
        {status !== 'wishlist' && (
          <SwitchRow
            title="I own this book"
            description="Turn off for a borrowed copy"
            isOn={owned.value}
            onChange={owned.onChange}
          />
        )}
        <DurationField
          control={control}
          name="estMinutes"
          title="Time to read"
          description="Leave empty to estimate it from your pace"
        />
      </ListCard>
    </>
  );
}
