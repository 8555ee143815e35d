import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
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

const FILTER_TEXTS: Record<FilterName, { label: string; question: string; icon: IconName }> = {
  mood: { label: 'Mood', question: 'What are you in the mood for?', icon: 'happy-outline' },
  time: { label: 'Time', question: 'How much time do you have?', icon: 'time-outline' },
  genre: { label: 'Genre', question: 'Which genre?', icon: 'pricetag-outline' },
};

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
        <Sheet title={FILTER_TEXTS[openName].question} onClose={() => setOpenName(null)}>
          <ChipGroup
            label={FILTER_TEXTS[openName].label}
            options={[
              { value: null, label: 'Any' },
              ...listFilterOptions(books, openName, pagesPerHour).map((option) => ({
                ...option,
                value: option.label,
              })),
            ]}
            value={filters[openName]}
            onChange={(value) => selectValue(openName, value)}
          />
        </Sheet>
      )}
    </Row>
  );
}
