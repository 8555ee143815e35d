import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { Column } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import {
  convertToAmount,
  type ProgressUnit,
  type SessionDraft,
} from '@/domain/reading/session-form';

import { NumberStepper } from './number-stepper';
import type { SessionFormApi } from '../hooks/use-session-editor';

const FIELD_LABELS: Record<ProgressUnit, string> = {
  currentPage: 'Page reached',
  pagesRead: 'Number of pages read',
  percent: 'Percent read',
};

const PAGE_OPTIONS = [
  { value: 'currentPage', label: 'Current page' },
  { value: 'pagesRead', label: 'Pages read' },
] as const;
const PERCENT_OPTION = { value: 'percent', label: '%' } as const;

interface PageFieldsProps {
  book: Book;
  draft: SessionDraft;
  unit: ProgressUnit;
  form: SessionFormApi;
  onSubmit: () => void;
  /** Called when the percent unit is chosen for an e-book without a page count. */
  onChangePageCount: () => void;
}

/** The unit and amount of progress. */
export function PageFields({
  book,
  draft,
  unit,
  form,
  onSubmit,
  onChangePageCount,
}: PageFieldsProps): ReactNode {
  const hasPercentOption = book.pageCount !== null || book.format === 'ebook';

  // Typed digits are kept, as the reader meant them in `nextUnit`. A saved position is converted.
  function changeUnit(nextUnit: ProgressUnit): void {
    if (nextUnit === 'percent' && book.pageCount === null) {
      onChangePageCount();
      return;
    }
    const isSavedAmount = form.getValues('amount') !== '' && !form.getFieldState('amount').isDirty;
    if (isSavedAmount) {
      form.resetField('amount', { defaultValue: String(convertToAmount(book, draft, nextUnit)) });
    }
    form.setValue('unit', nextUnit);
  }

  return (
    <Column gap="lg">
      <ChipGroup
        label="Enter progress as"
        options={hasPercentOption ? [...PAGE_OPTIONS, PERCENT_OPTION] : PAGE_OPTIONS}
        value={unit}
        isSegmented
        onChange={changeUnit}
      />
      <NumberStepper
        control={form.control}
        name="amount"
        label={FIELD_LABELS[unit]}
        emptyValue={convertToAmount(book, draft, unit)}
        onSubmit={onSubmit}
      />
    </Column>
  );
}
