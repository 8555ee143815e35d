import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ISBN_INPUT_PROPS } from '@/components/scanner/isbn-input-props';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { hasInvalidCheckDigit, MAX_TEXT_LENGTH } from '@/domain/book-entry/book-form';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { COVER_FIELD_WIDTH, CoverField } from './cover-field';
import type { BookFieldProps } from '../../hooks/use-book-form';

interface MainFieldsProps extends BookFieldProps {
  shouldFocusTitle: boolean;
}

export function MainFields({ control, shouldFocusTitle }: MainFieldsProps): ReactNode {
  const isbnText = useWatch({ control, name: 'isbn13' });
  const isLargeText = useIsLargeText();
  return (
    <Column gap="md">
      <Row gap="lg" align="flex-start" isWrapping={isLargeText}>
        <CoverField control={control} />
        <Column gap="md" isFlexible style={isLargeText && styles.fullWidth}>
          <FormTextField
            control={control}
            name="title"
            label="Title"
            placeholder="Required"
            autoCapitalize="words"
            autoFocus={shouldFocusTitle}
            maxLength={MAX_TEXT_LENGTH}
          />
          <FormTextField
            control={control}
            name="authors"
            label="Authors"
            autoCapitalize="words"
            autoCorrect={false}
            maxLength={MAX_TEXT_LENGTH}
          />
        </Column>
      </Row>
      <Row gap="lg" align="flex-start" isWrapping={isLargeText}>
        <Column style={[styles.pageCount, isLargeText && styles.fullWidth]}>
          <FormTextField
            control={control}
            name="pageCount"
            label="Pages"
            inputMode="numeric"
            maxLength={5}
          />
        </Column>
        <Column isFlexible style={isLargeText && styles.fullWidth}>
          <FormTextField control={control} name="isbn13" label="ISBN" {...ISBN_INPUT_PROPS} />
        </Column>
      </Row>
      {hasInvalidCheckDigit(isbnText) && (
        <Tag
          icon="alert-circle"
          tone="accent"
          label="This ISBN may have a typo. You can still save it."
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  pageCount: { width: COVER_FIELD_WIDTH },
  fullWidth: { minWidth: '100%' },
});
