import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CardDesign } from '@/domain/quotes/quote-cards';
import type { QuoteEntry } from '@/domain/quotes/quote-list';

import { FittedQuote } from './fitted-quote';
import { getCardTemplate } from '../templates/card-templates';

interface QuoteCardArtworkProps extends QuoteEntry {
  design: CardDesign;
  onOverflowChange?: (isOverflowing: boolean) => void;
}

/** The content of a card's ImageCanvas. */
export function QuoteCardArtwork({
  book,
  quote,
  design,
  onOverflowChange,
}: QuoteCardArtworkProps): ReactNode {
  const template = getCardTemplate(design.templateId);
  return (
    <LinearGradient colors={template.palette.background} style={styles.artwork}>
      <template.Layout book={book} page={quote.page}>
        <FittedQuote
          text={design.excerptText ?? quote.text}
          template={template}
          onOverflowChange={onOverflowChange}
        />
      </template.Layout>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  artwork: { flex: 1 },
});
