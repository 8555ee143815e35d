import { type ReactNode, useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Touchable } from '@/components/ui/touchable';
import { VirtualList } from '@/components/ui/virtual-list';
import { type CardEntry, listSavedCards } from '@/domain/quotes/quote-cards';
import { ImageCanvas } from '@/features/image-sharing';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { CARD_HEIGHTS } from '../card-heights';
import { QuoteCardArtwork } from '../components/quote-card-artwork';
import { getCardTemplate } from '../templates/card-templates';

const MAX_COLUMN_WIDTH = 300;

export function SavedCardsScreen(): ReactNode {
  const navigation = useRootNavigation();
  const { width } = useWindowDimensions();
  const { books } = useFocusedLibrary();
  const entries = useMemo(() => listSavedCards(books), [books]);
  return (
    <Screen>
      <ScreenHeader title="Saved cards" />
      {entries.length === 0 ? (
        <ScrollContent>
          <EmptyState
            pose="searching"
            title="No cards yet"
            message="Tap the share button on a quote, pick a design, and save it here."
          >
            <Button label="Back to quotes" variant="tonal" onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <VirtualList
          items={entries}
          getKey={({ card }) => card.id}
          renderItem={(entry) => <CardThumbnail {...entry} />}
          columnCount={Math.ceil(width / MAX_COLUMN_WIDTH)}
        />
      )}
    </Screen>
  );
}

function CardThumbnail({ book, quote, card }: CardEntry): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Touchable
      aria-label={`${getCardTemplate(card.templateId).name} card from ${book.title}`}
      onPress={() =>
        navigation.navigate('CardEditor', { bookId: book.id, quoteId: quote.id, cardId: card.id })
      }
    >
      <ImageCanvas
        height={CARD_HEIGHTS[card.aspectRatio]}
        label={card.excerptText ?? quote.text}
        style={styles.thumbnail}
      >
        <QuoteCardArtwork book={book} quote={quote} design={card} />
      </ImageCanvas>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: { minHeight: 0, aspectRatio: 4 / 5 },
});
