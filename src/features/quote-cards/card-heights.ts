import type { QuoteCard } from '@/domain/quotes/quote';
import { CANVAS_WIDTH } from '@/features/image-sharing';

export const CARD_HEIGHTS: Record<QuoteCard['aspectRatio'], number> = {
  square: CANVAS_WIDTH,
  portrait: (CANVAS_WIDTH * 5) / 4,
  story: (CANVAS_WIDTH * 16) / 9,
};
