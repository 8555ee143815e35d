import { type ReactNode, useState } from 'react';

import { OptionRow } from '@/components/ui/option-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { FilterOption } from '@/domain/shelves/book-filters';
import { formatCount, formatNumber } from '@/domain/text/format-number';
import { normalizeSearchText } from '@/domain/text/normalize-search-text';

// A sheet does not virtualize its content, so a longer list is searched instead of scrolled.
const MAX_LISTED_COUNT = 20;

interface FilterOptionSheetProps {
  noun: 'genre' | 'series';
  options: readonly FilterOption[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
  onClose: () => void;
}

export function FilterOptionSheet({
  noun,
  options,
  value,
  onChange,
  onClose,
}: FilterOptionSheetProps): ReactNode {
  function selectValue(nextValue: string | undefined): void {
    onChange(nextValue);
    onClose();
  }

  return (
    <Sheet title={`Filter by ${noun}`} onClose={onClose}>
      <FilterOptionList noun={noun} options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}

type FilterOptionListProps = Omit<FilterOptionSheetProps, 'onClose'>;

function FilterOptionList({ noun, options, value, onChange }: FilterOptionListProps): ReactNode {
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query.trim());
  const matches = options.filter(({ label }) => normalizeSearchText(label).includes(searchText));
  const unlistedCount = matches.length - MAX_LISTED_COUNT;

  return (
    <>
      {options.length > MAX_LISTED_COUNT && (
        <SearchField
          label={`Find a ${noun}`}
          placeholder={`Find a ${noun}`}
          value={query}
          onChange={setQuery}
        />
      )}
      <Column role="radiogroup" aria-label={noun}>
        <OptionRow
          role="radio"
          title={`Any ${noun}`}
          isSelected={value === undefined}
          onPress={() => onChange(undefined)}
        />
        {matches.slice(0, MAX_LISTED_COUNT).map((option) => (
          <OptionRow
            key={option.value}
            role="radio"
            title={option.label}
            description={formatCount(option.bookCount, 'book')}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Column>
      {unlistedCount > 0 && (
        <Text color="textMuted">Search to find the other {formatNumber(unlistedCount)}.</Text>
      )}
      {matches.length === 0 && (
        <Text color="textMuted">
          No {noun} found. You can give a book its {noun} when you edit it.
        </Text>
      )}
    </>
  );
}
