import type { ComponentType, ReactNode } from 'react';

import type { CardPalette } from '@/constants/card-colors';
import type { Book } from '@/domain/books/book';

export interface QuoteTypography {
  fontFamily: string;
  /** A multiple of the font size. */
  lineHeight: number;
  isCentered: boolean;
  verticalAlign: 'flex-start' | 'center' | 'flex-end';
  isUpperCase?: boolean;
}

export interface CardLayoutProps {
  book: Book;
  page: number | null;
  /** The quote, which fills the free space that the layout leaves for it. */
  children: ReactNode;
}

export interface CardTemplate {
  /** Stored in saved cards, so it never changes. */
  id: string;
  name: string;
  isPro: boolean;
  palette: CardPalette;
  /** The colour of the sample letters on the template's swatch. */
  swatchTextColor: string;
  typography: QuoteTypography;
  Layout: ComponentType<CardLayoutProps>;
}
