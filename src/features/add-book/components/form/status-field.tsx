import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import { STATUS_LABELS } from '@/domain/books/book-labels';

import { FieldGroup } from './field-group';
import { FinishDateField } from './finish-date-field';
import type { BookFieldProps } from '../../hooks/use-book-form';
import { StatusChips } from '../status-chips';

interface StatusFieldProps extends BookFieldProps {
  isLocked: boolean;
  isCompact: boolean;
}

export function StatusField({ control, isLocked, isCompact }: StatusFieldProps): ReactNode {
  const { field } = useController({ control, name: 'status' });
  if (isLocked) {
    return (
      <FieldGroup label="Status">
        <Notice
          icon="lock-closed"
          tone="neutral"
          title={STATUS_LABELS[field.value]}
          message="This book has reading history, so its status changes in its journal."
        />
      </FieldGroup>
    );
  }
  return (
    <>
      <FieldGroup label="Status">
        <StatusChips value={field.value} onChange={field.onChange} isCompact={isCompact} />
      </FieldGroup>
      {field.value === 'finished' && <FinishDateField control={control} />}
    </>
  );
}
