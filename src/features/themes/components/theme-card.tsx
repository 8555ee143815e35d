import type { ReactNode } from 'react';

import { BookCover } from '@/components/books/book-cover';
import { TouchableCard } from '@/components/ui/card';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { SHELF_THEMES, type ShelfThemeId } from '@/constants/shelf-themes';
import { DEFAULT_SHELF_THEME_ID } from '@/domain/shelves/shelf';
import { ProTag } from '@/features/pro';
import { createThemedStyles } from '@/providers/theme-context';

import { ShelfBackdrop } from './shelf-backdrop';
import { ShelfBoard } from './shelf-board';

const PREVIEW_TITLES = ['Jane Eyre', 'My Ántonia', 'Walden'];
const COVER_TO_CARD_WIDTH_RATIO = 0.21;
const BOARD_SCALE = 0.6;

interface ThemeCardProps {
  themeId: ShelfThemeId;
  width: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ThemeCard({ themeId, width, isSelected, onPress }: ThemeCardProps): ReactNode {
  const styles = useStyles();
  const { name, description } = SHELF_THEMES[themeId];
  return (
    <TouchableCard
      role="radio"
      aria-label={name}
      aria-checked={isSelected}
      accessibilityHint={description}
      haptic="selection"
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected, { width }]}
    >
      <Column style={styles.preview}>
        <ShelfBackdrop themeId={themeId} />
        <Row gap="xs" justify="center">
          {PREVIEW_TITLES.map((title) => (
            <BookCover key={title} book={{ title }} width={width * COVER_TO_CARD_WIDTH_RATIO} />
          ))}
        </Row>
        <Column style={styles.boardArea}>
          <ShelfBoard themeId={themeId} scale={BOARD_SCALE} />
        </Column>
      </Column>
      <Column style={styles.caption}>
        <Row gap="xs" justify="space-between" style={styles.nameRow}>
          <Text variant="bodyStrong" style={styles.name}>
            {name}
          </Text>
          {isSelected && <SelectionMark isSelected />}
        </Row>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </Column>
      {!isSelected && themeId !== DEFAULT_SHELF_THEME_ID && <ProTag style={styles.proTag} />}
    </TouchableCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0, padding: 0, borderWidth: 2, overflow: 'hidden' },
  selected: { borderColor: colors.primary },
  preview: { paddingHorizontal: SPACING.lg, paddingTop: 38 },
  // Boards differ in thickness, so a fixed height keeps the captions of a row aligned.
  boardArea: { height: SPACING.xxl },
  caption: { padding: SPACING.md, paddingTop: SPACING.sm },
  nameRow: { minHeight: 28 },
  name: { flexShrink: 1 },
  proTag: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
