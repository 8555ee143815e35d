import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { CARD_PALETTES } from '@/constants/card-colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { formatAuthors, getMainTitle } from '@/domain/books/book-labels';
import { CanvasText } from '@/features/image-sharing';

import type { CardLayoutProps, CardTemplate } from './card-template';

const palette = CARD_PALETTES.archive;

export const ARCHIVE_TEMPLATE: CardTemplate = {
  id: 'archive',
  name: 'Archive',
  isPro: true,
  palette,
  swatchTextColor: palette.accent,
  typography: {
    fontFamily: FONT_FAMILIES.medium,
    lineHeight: 1.5,
    isCentered: false,
    verticalAlign: 'flex-start',
  },
  Layout: ArchiveLayout,
};

/** A card from a library's catalogue drawer. */
function ArchiveLayout({ book, page, children }: CardLayoutProps): ReactNode {
  return (
    <View style={styles.card}>
      <CatalogueField label="AUTHOR" value={formatAuthors(book.authors)} />
      <CatalogueField label="TITLE" value={getMainTitle(book.title)} />
      <View style={styles.quote}>{children}</View>
      <View style={styles.footer}>
        <Fox pose="head" size={48} />
        <View style={styles.stamp}>
          <CanvasText style={styles.stampText}>
            {page === null ? 'EX LIBRIS' : `PAGE ${page}`}
          </CanvasText>
        </View>
      </View>
      <View style={styles.marginRule} />
    </View>
  );
}

function CatalogueField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View style={styles.field}>
      <CanvasText style={styles.fieldLabel}>{label}</CanvasText>
      <CanvasText numberOfLines={2} style={styles.fieldValue}>
        {value}
      </CanvasText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, paddingVertical: 24 },
  marginRule: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 100,
    width: 2,
    opacity: 0.55,
    backgroundColor: palette.accent,
  },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    borderBottomWidth: 1.5,
    borderColor: palette.shape,
  },
  fieldLabel: {
    width: 122,
    paddingLeft: 24,
    color: palette.accent,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 13,
    letterSpacing: 1.4,
  },
  fieldValue: {
    flex: 1,
    paddingRight: 30,
    color: palette.text,
    fontFamily: FONT_FAMILIES.serif,
    fontSize: 24,
    lineHeight: 32,
  },
  quote: { flex: 1, paddingLeft: 122, paddingRight: 30, paddingTop: 22, paddingBottom: 12 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 26,
    paddingRight: 34,
  },
  stamp: {
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 3,
    borderRadius: 8,
    borderColor: palette.accent,
    transform: [{ rotate: '-6deg' }],
  },
  stampText: {
    color: palette.accent,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 20,
    lineHeight: 30,
    letterSpacing: 2,
  },
});
