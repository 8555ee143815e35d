import { useState } from 'react';

import type { QuoteCard } from '@/domain/quotes/quote';
import { type CardDesign, findSavedCard, saveCard } from '@/domain/quotes/quote-cards';
import type { QuoteEntry } from '@/domain/quotes/quote-list';
import { useImageSharing } from '@/features/image-sharing';
import { useProGate } from '@/features/pro';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { updateBook } from '@/store/actions/book-actions';
import { attemptWrite } from '@/store/attempt-write';

import { CARD_HEIGHTS } from '../card-heights';
import { DEFAULT_CARD_TEMPLATE, getCardTemplate } from '../templates/card-templates';

export interface CardEditor {
  design: CardDesign;
  /** The saved card that has exactly `design`. */
  savedCard: QuoteCard | undefined;
  sharing: ReturnType<typeof useImageSharing>;
  updateDesign: (changes: Partial<CardDesign>) => void;
  /** Returns whether `design` may be saved or shared, and opens the paywall when it may not. */
  checkAccess: () => boolean;
  saveDesign: () => void;
  shareCard: () => void;
}

export function useCardEditor({ book, quote }: QuoteEntry, initialCard?: QuoteCard): CardEditor {
  const store = useLibraryStore();
  const { checkProAccess } = useProGate();
  const [design, setDesign] = useState<CardDesign>(
    initialCard ?? {
      quoteId: quote.id,
      templateId: DEFAULT_CARD_TEMPLATE.id,
      aspectRatio: 'portrait',
      excerptText: null,
    },
  );
  const sharing = useImageSharing({
    height: CARD_HEIGHTS[design.aspectRatio],
    fileName: 'quote-card.png',
  });
  const savedCard = findSavedCard(book, design);
  const { excerptText } = design;
  const [initialExcerptText] = useState(excerptText);
  const isExcerptEdited = excerptText !== null && excerptText !== initialExcerptText;
  const isExcerptSaved = book.quoteCards.some((card) => card.excerptText === excerptText);
  useDiscardGuard(isExcerptEdited && !isExcerptSaved);

  function checkAccess(): boolean {
    const isNewProCard = savedCard === undefined && getCardTemplate(design.templateId).isPro;
    return !isNewProCard || checkProAccess('cardTemplates');
  }

  function saveDesign(): void {
    if (!checkAccess()) return;
    attemptWrite(() => {
      updateBook(store, book.id, (storedBook, context) => saveCard(storedBook, design, context));
      showSuccessToast('Card saved', { message: 'Find it under Quotes, Saved cards.' });
    });
  }

  function shareCard(): void {
    if (checkAccess()) sharing.shareImage();
  }

  return {
    design,
    savedCard,
    sharing,
    updateDesign: (changes) => setDesign({ ...design, ...changes }),
    checkAccess,
    saveDesign,
    shareCard,
  };
}
