import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MAX_QUOTE_LENGTH } from '@/domain/quotes/quote';
import { countCharacters } from '@/domain/text/code-points';
import { formatNumber } from '@/domain/text/format-number';
import { ProTag } from '@/features/pro';

import { QuoteBookField } from './quote-book-field';
import type { QuoteForm } from '../hooks/use-quote-form';

interface QuoteFormFieldsProps {
  form: QuoteForm;
  onPhotograph: () => void;
}

export function QuoteFormFields({ form, onPhotograph }: QuoteFormFieldsProps): ReactNode {
  const { control } = form;
  const characterCount = countCharacters(useWatch({ control, name: 'text' }).trim());
  return (
    <ScrollContent>
      <QuoteBookField book={form.book} hasError={form.isBookMissing} onChange={form.selectBook} />
      <Column gap="sm">
        <FormTextField
          control={control}
          name="text"
          label="Quote"
          placeholder="A line worth keeping"
          autoFocus={characterCount === 0 && form.book !== undefined}
          multiline
          numberOfLines={7}
          style={styles.textField}
        />
        <Row gap="sm" justify="space-between" isWrapping>
          <Row gap="sm">
            <Button
              label="From a photo"
              icon="camera-outline"
              variant="outlined"
              isCompact
              onPress={onPhotograph}
            />
            <ProTag />
          </Row>
          <Text variant="caption" color={characterCount > MAX_QUOTE_LENGTH ? 'error' : 'textMuted'}>
            {formatNumber(characterCount)} / {formatNumber(MAX_QUOTE_LENGTH)}
          </Text>
        </Row>
      </Column>
      <FormTextField
        control={control}
        name="page"
        label="Page"
        placeholder="Optional"
        inputMode="numeric"
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  textField: { minHeight: 180 },
});
