import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import type { Book } from '@/domain/books/book';

interface EntryRowProps {
  /** Spoken by screen readers. */
  label: string;
  coverBook?: Book;
  title: string;
  description: string;
  trailing?: ReactNode;
  onPress: () => void;
}

/** A compact row of the reading log: a session, a finish or a current book. */
export function EntryRow({
  label,
  coverBook,
  title,
  description,
  trailing,
  onPress,
}: EntryRowProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        {coverBook && <BookCover book={coverBook} width={32} />}
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        </Column>
        {trailing}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});
