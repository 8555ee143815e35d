import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/ui/form-text-field';
import { Column, Row } from '@/components/ui/stack';
import { MAX_TEXT_LENGTH } from '@/domain/book-entry/book-form';
import { useLibrary } from '@/providers/library-provider';

import { SuggestionList } from './suggestion-list';
import type { BookFieldProps } from '../../hooks/use-book-form';

export function SeriesField({ control }: BookFieldProps): ReactNode {
  const allSeries = useLibrary((state) => state.series);
  const hasText = useWatch({ control, name: 'seriesName' }) !== '';
  const seriesNames = hasText ? allSeries.map((series) => series.name) : [];
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <FormTextField
          control={control}
          name="seriesName"
          label="Series"
          autoCapitalize="words"
          maxLength={MAX_TEXT_LENGTH}
          isFlexible
        />
        <Column style={styles.seriesNumber}>
          <FormTextField
            control={control}
            name="seriesNumber"
            label="Number"
            aria-label="Number in series"
            inputMode="decimal"
            maxLength={7}
          />
        </Column>
      </Row>
      <SuggestionList control={control} name="seriesName" knownValues={seriesNames} />
    </Column>
  );
}

const styles = StyleSheet.create({
  seriesNumber: { width: '30%' },
});
