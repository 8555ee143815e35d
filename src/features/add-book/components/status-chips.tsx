import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { BOOK_STATUSES, type BookStatus } from '@/domain/books/book';
import { STATUS_LABELS } from '@/domain/books/book-labels';

interface StatusChipsProps {
  value: BookStatus;
  onChange: (status: BookStatus) => void;
  /** Omits "Did not finish", unless it is selected, so that the chips fill one row. */
  isCompact?: boolean;
}

export function StatusChips({ value, onChange, isCompact = false }: StatusChipsProps): ReactNode {
  const isOneRow = isCompact && value !== 'dnf';
  const statuses = isOneRow ? BOOK_STATUSES.filter((status) => status !== 'dnf') : BOOK_STATUSES;
  return (
    <ChipGroup
      label="Status"
      options={statuses.map((status) => ({ value: status, label: STATUS_LABELS[status] }))}
      value={value}
      onChange={onChange}
      isSegmented={isOneRow}
    />
  );
}
