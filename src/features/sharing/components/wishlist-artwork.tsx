import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { Column, Row } from '@/components/ui/stack';
import { RADII, SPACING } from '@/constants/layout';
import { WISHLIST_CARD_COLORS } from '@/constants/sharing-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { formatShareCode } from '@/domain/sharing/share-code';
import type { ShareLink } from '@/domain/sharing/share-link';
import type { WishlistCard } from '@/domain/sharing/wishlist-card';
import { formatNumber } from '@/domain/text/format-number';
import { CanvasText } from '@/features/image-sharing';

import { FOOTER_HEIGHT, HEADER_HEIGHT, PAPER_PADDING } from '../wishlist-card-layout';
import { ShareQrCode } from './share-qr-code';
import { WishlistEntry } from './wishlist-entry';

interface WishlistArtworkProps {
  card: WishlistCard;
  /** Adds the link's QR code. */
  link: ShareLink | undefined;
}

export function WishlistArtwork({ card, link }: WishlistArtworkProps): ReactNode {
  return (
    <LinearGradient colors={WISHLIST_CARD_COLORS.background} style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Column>
          <CanvasText style={styles.overline}>
            {card.layout === 'single' ? "A BOOK I'D LOVE" : "BOOKS I'D LOVE"}
          </CanvasText>
          <CanvasText style={styles.title}>My wishlist</CanvasText>
        </Column>
        <Fox pose="celebrating" size={128} />
      </Row>
      <Row isFlexible isWrapping style={styles.paper}>
        {card.books.map((book) => (
          <WishlistEntry key={book.id} book={book} layout={card.layout} />
        ))}
      </Row>
      <Row gap="md" style={styles.footer}>
        <Column gap="xs" isFlexible>
          {card.omittedBookCount > 0 && (
            <CanvasText style={styles.omittedCount}>
              and {formatNumber(card.omittedBookCount)} more
            </CanvasText>
          )}
          <Row gap="sm">
            <Fox pose="head" size={40} />
            <CanvasText style={styles.brand}>Foxleaf</CanvasText>
          </Row>
        </Column>
        {link && <CanvasText style={styles.overline}>{formatShareCode(link.code)}</CanvasText>}
        {link && <ShareQrCode url={link.url} size={84} />}
      </Row>
    </LinearGradient>
  );
}

const { highlight, onBackground, paper } = WISHLIST_CARD_COLORS;

const styles = StyleSheet.create({
  card: { flex: 1, paddingHorizontal: SPACING.xl },
  header: { height: HEADER_HEIGHT, paddingTop: SPACING.md, paddingLeft: SPACING.md },
  overline: { color: highlight, fontFamily: FONT_FAMILIES.bold, fontSize: 16, letterSpacing: 2 },
  title: { color: onBackground, fontFamily: FONT_FAMILIES.serif, fontSize: 56, lineHeight: 72 },
  paper: {
    alignContent: 'center',
    padding: PAPER_PADDING,
    borderRadius: RADII.sheet,
    backgroundColor: paper,
  },
  footer: { height: FOOTER_HEIGHT, paddingHorizontal: SPACING.md },
  omittedCount: { color: highlight, fontFamily: FONT_FAMILIES.serifItalic, fontSize: 26 },
  brand: { color: onBackground, fontFamily: FONT_FAMILIES.bold, fontSize: 20 },
});
