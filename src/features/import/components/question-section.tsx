import type { ReactNode } from 'react';

import { STATUS_ICONS } from '@/components/books/status-icons';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import type { ImportChoices } from '@/domain/import/import-choices';
import { formatCount } from '@/domain/text/format-number';

import { OwnershipQuestion } from './ownership-question';
import { Question } from './question';
import { UnknownShelfQuestion } from './unknown-shelf-question';
import type { ImportDraft } from '../hooks/use-import-draft';

const DATE_ORDER_OPTIONS: ChipOption<ImportChoices['dateOrder']>[] = [
  { value: 'day-first', label: 'Day first' },
  { value: 'month-first', label: 'Month first' },
];

const TO_READ_OPTIONS: ChipOption<ImportChoices['toReadStatus']>[] = [
  { value: 'tbr', label: STATUS_LABELS.tbr, icon: STATUS_ICONS.tbr },
  { value: 'wishlist', label: STATUS_LABELS.wishlist, icon: STATUS_ICONS.wishlist },
];

/** The controls for the `ImportChoices` that the file leaves ambiguous. */
export function QuestionSection({ draft }: { draft: ImportDraft }): ReactNode {
  const { table, analysis, choices, updateChoices } = draft;
  const { ambiguousDate, toReadCount, unknownShelves } = analysis;
  const requiresOwnershipChoice = !table.format.isVerbatim;
  const hasQuestions =
    requiresOwnershipChoice ||
    ambiguousDate !== null ||
    toReadCount > 0 ||
    unknownShelves.length > 0;
  if (!hasQuestions) return null;

  return (
    <Section title="Before you import">
      <ListCard>
        {ambiguousDate !== null && (
          <Question
            title="How are the dates written?"
            hint={`${ambiguousDate} could be read either way.`}
          >
            <ChipGroup
              label="Date order"
              isSegmented
              options={DATE_ORDER_OPTIONS}
              value={choices.dateOrder}
              onChange={(dateOrder) => updateChoices({ dateOrder })}
            />
          </Question>
        )}
        {toReadCount > 0 && (
          <Question
            title={`Where should ${formatCount(toReadCount, 'to-read book')} go?`}
            hint="TBR is for books you have to hand, and Wishlist for ones you'd like."
          >
            <ChipGroup
              label="To-read books"
              isSegmented
              options={TO_READ_OPTIONS}
              value={choices.toReadStatus}
              onChange={(toReadStatus) => updateChoices({ toReadStatus })}
            />
          </Question>
        )}
        {requiresOwnershipChoice && <OwnershipQuestion draft={draft} />}
        {unknownShelves.length > 0 && <UnknownShelfQuestion draft={draft} />}
      </ListCard>
    </Section>
  );
}
