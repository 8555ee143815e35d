import type { ReactNode } from 'react';

import { ActionSheet } from '@/components/ui/action-sheet';
import { deleteQuote } from '@/domain/quotes/quote-edits';
import { formatCitation, type QuoteEntry } from '@/domain/quotes/quote-list';
import { useBookUpdate } from '@/hooks/use-book-update';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useTextSharing } from '@/hooks/use-text-sharing';

interface QuoteActionSheetProps extends QuoteEntry {
  onClose: () => void;
}

export function QuoteActionSheet({ book, quote, onClose }: QuoteActionSheetProps): ReactNode {
  const navigation = useRootNavigation();
  const { copyText } = useTextSharing();
  const { applyUndoableUpdate } = useBookUpdate(book.id);
  const hasCards = book.quoteCards.some((card) => card.quoteId === quote.id);
  return (
    <ActionSheet
      title="Quote"
      onClose={onClose}
      actions={[
        {
          title: 'Edit',
          icon: 'create',
          onPress: () => navigation.navigate('QuoteEditor', { bookId: book.id, quoteId: quote.id }),
        },
        {
          title: 'Copy',
          icon: 'copy',
          onPress: () => copyText(formatCitation({ book, quote }), 'Quote copied'),
        },
        {
          title: 'Delete',
          description: hasCards ? 'Its saved cards go with it' : undefined,
          icon: 'trash',
          tone: 'error',
          onPress: () =>
            applyUndoableUpdate('Quote deleted', (storedBook) => deleteQuote(storedBook, quote.id)),
        },
      ]}
    />
  );
}
