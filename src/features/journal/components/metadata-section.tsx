import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chevron } from '@/components/ui/chevron';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Book } from '@/domain/books/book';
import { FORMAT_LABELS } from '@/domain/books/book-labels';
import { getTimestampDate } from '@/domain/local-date';
import { formatShortDate } from '@/domain/text/format-date';
import { formatCount, formatMinutes } from '@/domain/text/format-number';
import { ProTag } from '@/features/pro';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

export function MetadataSection({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();
  const fields = [
    { label: 'Format', value: FORMAT_LABELS[book.format] },
    { label: 'Length', value: formatLength(book) },
    { label: 'ISBN', value: book.isbn13 },
    { label: 'Added', value: formatShortDate(getTimestampDate(book.addedAt), today) },
  ].filter(({ value }) => value !== null);

  return (
    <Section title="About this book">
      <ListCard>
        {fields.map(({ label, value }) => (
          <Row
            key={label}
            accessible
            gap="md"
            justify="space-between"
            isWrapping
            style={styles.field}
          >
            <Text color="textMuted">{label}</Text>
            <Text variant="bodyStrong" selectable>
              {value}
            </Text>
          </Row>
        ))}
        <TouchableRow
          icon="compass"
          title="Similar books"
          description="By author, series and genre"
          trailing={
            <>
              <ProTag />
              <Chevron />
            </>
          }
          onPress={() => navigation.navigate('SimilarBooks', { bookId: book.id })}
        />
      </ListCard>
    </Section>
  );
}

function formatLength({ format, durationMinutes, pageCount }: Book): string | null {
  if (format === 'audio') return durationMinutes === null ? null : formatMinutes(durationMinutes);
  return pageCount === null ? null : formatCount(pageCount, 'page');
}

const styles = StyleSheet.create({
  field: { paddingVertical: SPACING.md },
});
