import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { type Book, BOOK_FORMATS, BOOK_STATUSES } from '@/domain/books/book';
import { FORMAT_LABELS, STATUS_LABELS } from '@/domain/books/book-labels';
import {
  type BookEdit,
  createFormatEdit,
  createOwnershipEdit,
  createStatusCorrectionEdit,
  createStatusEdit,
} from '@/domain/shelves/book-edits';
import { formatCount, formatNumber } from '@/domain/text/format-number';

import type { ApplyEdit } from '../hooks/use-bulk-edit';

interface EditGroup {
  title: string;
  /** Precedes the option's label in the toast. */
  outcomePrefix: string;
  options: { label: string; edit: BookEdit }[];
}

const EDIT_GROUPS: EditGroup[] = [
  {
    title: 'Move to',
    outcomePrefix: 'moved to',
    options: BOOK_STATUSES.map((status) => ({
      label: STATUS_LABELS[status],
      edit: createStatusEdit(status),
    })),
  },
  {
    title: 'Correct the status',
    outcomePrefix: 'set to',
    options: [
      { label: STATUS_LABELS.wishlist, edit: createStatusCorrectionEdit('wishlist') },
      { label: 'Finished, no date', edit: createStatusCorrectionEdit('finished') },
    ],
  },
  {
    title: 'Format',
    outcomePrefix: 'changed to',
    options: BOOK_FORMATS.map((format) => ({
      label: FORMAT_LABELS[format],
      edit: createFormatEdit(format),
    })),
  },
  {
    title: 'Ownership',
    outcomePrefix: 'marked',
    options: [
      { label: 'Owned', edit: createOwnershipEdit(true) },
      { label: 'Not owned', edit: createOwnershipEdit(false) },
    ],
  },
];

interface EditTarget {
  books: readonly Book[];
  onApply: ApplyEdit;
}

export function ChangeBooksSheet({
  books,
  onApply,
  onClose,
}: EditTarget & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={`Change ${formatCount(books.length, 'book')}`} onClose={onClose}>
      {EDIT_GROUPS.map((group) => (
        <EditSection key={group.title} group={group} books={books} onApply={onApply} />
      ))}
    </Sheet>
  );
}

/** Offers the edits that change at least one book, with a count when they skip some. */
function EditSection({ group, books, onApply }: EditTarget & { group: EditGroup }): ReactNode {
  const options = group.options
    .map((option) => ({ ...option, bookCount: books.filter(option.edit.canApply).length }))
    .filter(({ bookCount }) => bookCount > 0);
  if (options.length === 0) return null;

  const totalText = formatNumber(books.length);
  return (
    <Section title={group.title}>
      <Row gap="sm" isWrapping>
        {options.map(({ label, edit, bookCount }) => (
          <Button
            key={label}
            label={
              bookCount === books.length
                ? label
                : `${label} (${formatNumber(bookCount)} of ${totalText})`
            }
            variant="outlined"
            isCompact
            onPress={() => onApply(edit, `${group.outcomePrefix} ${label}`)}
          />
        ))}
      </Row>
    </Section>
  );
}
