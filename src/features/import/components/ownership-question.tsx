import type { ReactNode } from 'react';

import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import type { ImportChoices } from '@/domain/import/import-choices';
import { formatNumber } from '@/domain/text/format-number';

import { Question } from './question';
import type { ImportDraft } from '../hooks/use-import-draft';

type OwnershipOption = ChipOption<ImportChoices['ownership']>;

const OPTIONS: OwnershipOption[] = [
  { value: 'all', label: 'I own them' },
  { value: 'none', label: "I don't" },
];

export function OwnershipQuestion({ draft }: { draft: ImportDraft }): ReactNode {
  const { table, analysis, choices, updateChoices } = draft;
  const hasFileOption = analysis.ownedCount > 0 || choices.ownership === 'fromFile';
  const fileOption: OwnershipOption = {
    value: 'fromFile',
    label: `As in the file (${formatNumber(analysis.ownedCount)} of ${formatNumber(table.rows.length)})`,
  };
  return (
    <Question
      title="Do you own these books?"
      hint="On a shelf you share, gift givers see them as “Already owned”."
    >
      <ChipGroup
        label="Ownership"
        isSegmented
        options={hasFileOption ? [fileOption, ...OPTIONS] : OPTIONS}
        value={choices.ownership}
        onChange={(ownership) => updateChoices({ ownership })}
      />
    </Question>
  );
}
