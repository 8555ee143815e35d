import { type ReactNode, useState } from 'react';

import { STATUS_ICONS } from '@/components/books/status-icons';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { BOOK_STATUSES, type BookStatus } from '@/domain/books/book';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import { formatNumber } from '@/domain/text/format-number';

import { ChoiceRow } from './choice-row';
import { type Choice, ChoiceSheet } from './choice-sheet';
import { Question } from './question';
import type { ImportDraft } from '../hooks/use-import-draft';

// A wrongly mapped status column has as many values as rows.
const PAGE_SIZE = 8;
const DEFAULT_LABEL = 'Automatic';

const STATUS_CHOICES: Choice<BookStatus | undefined>[] = [
  {
    value: undefined,
    title: DEFAULT_LABEL,
    description: 'Finished with a finish date, otherwise TBR',
    icon: 'sparkles',
  },
  ...BOOK_STATUSES.map((status) => ({
    value: status,
    title: STATUS_LABELS[status],
    icon: STATUS_ICONS[status],
  })),
];

export function UnknownShelfQuestion({ draft }: { draft: ImportDraft }): ReactNode {
  const { unknownShelves } = draft.analysis;
  const { statusByUnknownShelf } = draft.choices;
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [editedName, setEditedName] = useState<string | null>(null);

  function setStatus(name: string, status: BookStatus | undefined): void {
    const nextStatuses = new Map(statusByUnknownShelf);
    if (status === undefined) nextStatuses.delete(name.toLowerCase());
    else nextStatuses.set(name.toLowerCase(), status);
    draft.updateChoices({ statusByUnknownShelf: nextStatuses });
  }

  return (
    <Question
      title="What do these shelves mean?"
      hint="Unless you choose, a book with a finish date is Finished and the rest are TBR."
    >
      <Column>
        {unknownShelves.slice(0, visibleCount).map(({ name, rowCount }) => {
          const status = statusByUnknownShelf.get(name.toLowerCase());
          return (
            <ChoiceRow
              key={name}
              label={`${name} (${formatNumber(rowCount)})`}
              value={status === undefined ? DEFAULT_LABEL : STATUS_LABELS[status]}
              onPress={() => setEditedName(name)}
            />
          );
        })}
        {unknownShelves.length > visibleCount && (
          <Button
            label="Show more shelves"
            variant="text"
            isCompact
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
        {editedName !== null && (
          <ChoiceSheet
            title={`Books on “${editedName}”`}
            choices={STATUS_CHOICES}
            selectedValue={statusByUnknownShelf.get(editedName.toLowerCase())}
            onSelect={(status) => setStatus(editedName, status)}
            onClose={() => setEditedName(null)}
          />
        )}
      </Column>
    </Question>
  );
}
