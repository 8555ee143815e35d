import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { findSuggestions } from '@/domain/book-entry/autocomplete';

import type { BookFieldProps } from '../../hooks/use-book-form';

interface SuggestionListProps extends BookFieldProps {
  name: 'seriesName' | 'genre';
  knownValues: readonly string[];
}

/** Offers the `knownValues` that match the text of the field `name`. */
export function SuggestionList({ control, name, knownValues }: SuggestionListProps): ReactNode {
  const { field } = useController({ control, name });
  const suggestions = findSuggestions(knownValues, field.value);
  if (suggestions.length === 0) return null;
  return (
    <Row gap="sm" isWrapping>
      {suggestions.map((suggestion) => (
        <Button
          key={suggestion}
          label={suggestion}
          accessibilityLabel={`Use ${suggestion}`}
          variant="tonal"
          isCompact
          onPress={() => field.onChange(suggestion)}
          style={styles.suggestion}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  suggestion: { maxWidth: '100%' },
});
