import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GRADIENTS } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { formatAuthors } from '@/domain/books/book-labels';
import type { QuoteEntry } from '@/domain/quotes/quote-list';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function DailyQuoteCard({ book, quote }: QuoteEntry): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={`Quote of the day, from ${book.title}: ${quote.text}`}
      accessibilityHint="Makes a card"
      onPress={() => navigation.navigate('CardEditor', { bookId: book.id, quoteId: quote.id })}
    >
      <LinearGradient colors={GRADIENTS.teal} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <Row justify="space-between">
          <Text variant="overline" color="onGradient">
            Quote of the day
          </Text>
          <Icon name="share-outline" color="onGradient" />
        </Row>
        <Text variant="quote" color="onGradient" numberOfLines={5}>
          {quote.text}
        </Text>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="label" color="onGradient" numberOfLines={1}>
              {book.title}
            </Text>
            <Text variant="caption" color="onGradient" numberOfLines={1}>
              {formatAuthors(book.authors)}
            </Text>
          </Column>
          <Fox pose="head" size={40} />
        </Row>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.gutter, borderRadius: RADII.card },
});
