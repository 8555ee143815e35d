import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column } from '@/components/ui/stack';
import type { QuoteCard } from '@/domain/quotes/quote';
import { deleteCard } from '@/domain/quotes/quote-cards';
import type { QuoteEntry } from '@/domain/quotes/quote-list';
import { ImageCanvas } from '@/features/image-sharing';
import { useBook } from '@/hooks/use-book';
import { useBookUpdate } from '@/hooks/use-book-update';
import { useCloseWhenDeleted } from '@/hooks/use-close-when-deleted';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import type { ScreenProps } from '@/types/navigation';

import { CARD_HEIGHTS } from '../card-heights';
import { CardControls } from '../components/card-controls';
import { QuoteCardArtwork } from '../components/quote-card-artwork';
import { useCardEditor } from '../hooks/use-card-editor';

export function CardEditorScreen({ route }: ScreenProps<'CardEditor'>): ReactNode {
  const { bookId, quoteId, cardId } = route.params;
  const book = useBook(bookId);
  const quote = book?.quotes.find(({ id }) => id === quoteId);
  useCloseWhenDeleted(quote);
  if (book === undefined || quote === undefined) return null;
  return (
    <CardEditorContent
      book={book}
      quote={quote}
      initialCard={book.quoteCards.find(({ id }) => id === cardId)}
    />
  );
}

function CardEditorContent({
  book,
  quote,
  initialCard,
}: QuoteEntry & { initialCard?: QuoteCard }): ReactNode {
  const isTwoPane = useIsTwoPane();
  const editor = useCardEditor({ book, quote }, initialCard);
  const { applyUndoableUpdate } = useBookUpdate(book.id);
  const [isOverflowing, setIsOverflowing] = useState(false);
  const { design, savedCard } = editor;
  const { canvasRef } = editor.sharing;

  const deleteButton = savedCard && (
    <IconButton
      icon="trash-outline"
      label="Delete saved card"
      variant="destructive"
      onPress={() =>
        applyUndoableUpdate('Card deleted', (storedBook) => deleteCard(storedBook, savedCard.id))
      }
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Quote card" backKind="close" actions={deleteButton} />
      <ScrollContent isWide={isTwoPane}>
        <Column
          gap={isTwoPane ? 'xxl' : 'md'}
          style={[styles.content, isTwoPane && styles.twoPaneContent]}
        >
          <ImageCanvas
            ref={canvasRef}
            height={CARD_HEIGHTS[design.aspectRatio]}
            label={`Card preview: ${design.excerptText ?? quote.text}`}
          >
            <QuoteCardArtwork
              book={book}
              quote={quote}
              design={design}
              onOverflowChange={setIsOverflowing}
            />
          </ImageCanvas>
          <Column style={isTwoPane && styles.controlPane}>
            <CardControls editor={editor} quoteText={quote.text} isOverflowing={isOverflowing} />
          </Column>
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  twoPaneContent: { flexDirection: 'row', alignItems: 'center' },
  controlPane: { width: '49%' },
});
