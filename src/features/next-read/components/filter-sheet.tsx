import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import type { FilterName } from '@/domain/suggestions/next-read-filters';

import { FILTER_TEXTS } from '../filter-texts';

interface FilterSheetProps {
  name: FilterName;
  options: readonly { label: string; count: number }[];
  /** Null matches every book. */
  value: string | null;
  onSelect: (value: string | null) => void;
  onClose: () => void;
}

export function FilterSheet({
  name,
  options,
  value,
  onSelect,
  onClose,
}: FilterSheetProps): ReactNode {
  const { label, question, emptyState } = FILTER_TEXTS[name];
  if (options.length === 0) {
    return (
      <Sheet
        title={question}
        header={<EmptyState pose="searching" isCompact {...emptyState} />}
        onClose={onClose}
      >
        <Button label="OK" variant="tonal" onPress={() => onSelect(null)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={question} onClose={onClose}>
      <ChipGroup
        label={label}
        options={[
          { value: null, label: 'Any' },
          ...options.map((option) => ({ ...option, value: option.label })),
        ]}
        value={value}
        onChange={onSelect}
      />
    </Sheet>
  );
}
