import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { ChipGroup } from '@/components/ui/chip-group';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { BOOK_FORMATS } from '@/domain/books/book';
import { FORMAT_LABELS } from '@/domain/books/book-labels';
import type { Series } from '@/domain/series/series';
import { type BookFilters, formatMinRating } from '@/domain/shelves/book-filters';

const ANY_OPTION = { value: undefined, label: 'Any' };
const FORMAT_OPTIONS = [
  ANY_OPTION,
  ...BOOK_FORMATS.map((value) => ({ value, label: FORMAT_LABELS[value] })),
];
const RATING_OPTIONS = [
  ANY_OPTION,
  ...[3, 4, 5].map((value) => ({ value, label: formatMinRating(value) })),
];

/** The filters whose options come from the library, and are too many for chips. */
export type ListFilterName = 'seriesId' | 'genre';

interface FilterFieldsProps {
  filters: BookFilters;
  allSeries: readonly Series[];
  onChange: (filters: BookFilters) => void;
  onOpenList: (name: ListFilterName) => void;
}

export function FilterFields({
  filters,
  allSeries,
  onChange,
  onOpenList,
}: FilterFieldsProps): ReactNode {
  const seriesName = allSeries.find(({ id }) => id === filters.seriesId)?.name;
  const listFilters = [
    { name: 'seriesId', title: 'Series', valueText: seriesName },
    { name: 'genre', title: 'Genre', valueText: filters.genre },
  ] as const;

  return (
    <>
      <Section title="Show only">
        <Row gap="sm" isWrapping>
          {listFilters.map(({ name, title, valueText }) => (
            <Button
              key={name}
              label={valueText ?? title}
              accessibilityLabel={`${title}: ${valueText ?? 'any'}`}
              icon="chevron-down"
              variant={valueText === undefined ? 'outlined' : 'primary'}
              isCompact
              onPress={() => onOpenList(name)}
              style={styles.listButton}
            />
          ))}
          <Chip
            role="checkbox"
            label="Lent out"
            icon="people"
            isSelected={filters.isLentOut === true}
            onPress={() =>
              onChange({ ...filters, isLentOut: filters.isLentOut ? undefined : true })
            }
          />
        </Row>
      </Section>
      <Section title="Format">
        <ChipGroup
          label="Format"
          options={FORMAT_OPTIONS}
          value={filters.format}
          onChange={(format) => onChange({ ...filters, format })}
          isSegmented
        />
      </Section>
      <Section title="Rating">
        <ChipGroup
          label="Rating"
          options={RATING_OPTIONS}
          value={filters.minRating}
          onChange={(minRating) => onChange({ ...filters, minRating })}
          isSegmented
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  listButton: { maxWidth: '100%' },
});
