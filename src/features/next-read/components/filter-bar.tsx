import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import {
  FILTER_NAMES,
  type FilterName,
  listFilterOptions,
  type NextReadFilters,
} from '@/domain/suggestions/next-read-filters';
import { ProTag, useProGate } from '@/features/pro';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { FilterSheet } from './filter-sheet';
import { FILTER_TEXTS } from '../filter-texts';

interface FilterBarProps {
  books: readonly Book[];
  pagesPerHour: number;
  filters: NextReadFilters;
  onChange: (filters: NextReadFilters) => void;
}

/** Filtering saves nothing, so it is a Pro view and stays open in the grace period. */
export function FilterBar({ books, pagesPerHour, filters, onChange }: FilterBarProps): ReactNode {
  const navigation = useRootNavigation();
  const { canViewPro } = useProGate();
  const [openName, setOpenName] = useState<FilterName | null>(null);

  function openFilter(name: FilterName): void {
    if (canViewPro) setOpenName(name);
    else navigation.navigate('Paywall', { feature: 'nextReadFilters' });
  }

  function selectValue(name: FilterName, value: string | null): void {
    setOpenName(null);
    onChange({ ...filters, [name]: value });
  }

  return (
    <Row gap="sm" justify="center" isWrapping>
      {FILTER_NAMES.map((name) => (
        <Button
          key={name}
          label={filters[name] ?? FILTER_TEXTS[name].label}
          accessibilityLabel={`${FILTER_TEXTS[name].label}: ${filters[name] ?? 'Any'}`}
          icon={canViewPro ? FILTER_TEXTS[name].icon : undefined}
          variant={filters[name] === null ? 'outlined' : 'primary'}
          isCompact
          onPress={() => openFilter(name)}
        />
      ))}
      {!canViewPro && <ProTag />}
      {openName !== null && (
        <FilterSheet
          name={openName}
          options={listFilterOptions(books, openName, pagesPerHour)}
          value={filters[openName]}
          onSelect={(value) => selectValue(openName, value)}
          onClose={() => setOpenName(null)}
        />
      )}
    </Row>
  );
}
