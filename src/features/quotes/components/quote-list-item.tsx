import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BookCover } from '@/components/books/book-cover';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { getTimestampDate } from '@/domain/local-date';
import type { QuoteEntry } from '@/domain/quotes/quote-list';
import { formatShortDate } from '@/domain/text/format-date';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

import { HighlightedText } from './highlighted-text';
import { QuoteActionSheet } from './quote-action-sheet';

interface QuoteListItemProps extends QuoteEntry {
  showsBook?: boolean;
  /** Normalized search terms to highlight. */
  terms?: readonly string[];
}

export function QuoteListItem({
  book,
  quote,
  showsBook = false,
  terms = [],
}: QuoteListItemProps): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const dateText = formatShortDate(getTimestampDate(quote.createdAt), today);

  return (
    <Card style={styles.card}>
      <Text variant="quote">
        “<HighlightedText text={quote.text} terms={terms} />”
      </Text>
      <Row gap="md">
        {showsBook && <BookCover book={book} width={28} />}
        <Column isFlexible>
          {showsBook && (
            <Text variant="label" numberOfLines={1}>
              <HighlightedText text={book.title} terms={terms} />
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {quote.page === null ? dateText : `Page ${quote.page} · ${dateText}`}
          </Text>
        </Column>
        <Row style={styles.actions}>
          <IconButton
            icon="share-outline"
            label="Make a card"
            variant="text"
            onPress={() =>
              navigation.navigate('CardEditor', { bookId: book.id, quoteId: quote.id })
            }
          />
          <IconButton
            icon="ellipsis-horizontal"
            label="Quote options"
            variant="text"
            onPress={() => setIsMenuOpen(true)}
          />
        </Row>
      </Row>
      {isMenuOpen && (
        <QuoteActionSheet book={book} quote={quote} onClose={() => setIsMenuOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-between', paddingBottom: SPACING.md },
  actions: { marginRight: -SPACING.sm },
});
