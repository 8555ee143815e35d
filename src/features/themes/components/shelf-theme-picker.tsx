import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/stack';
import { MAX_CONTENT_WIDTH, SPACING } from '@/constants/layout';
import { SHELF_THEME_IDS, type ShelfThemeId } from '@/constants/shelf-themes';
import { DEFAULT_SHELF_THEME_ID, type Shelf } from '@/domain/shelves/shelf';
import { useProGate } from '@/features/pro';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLibraryStore } from '@/providers/library-provider';
import { updateShelf } from '@/store/actions/shelf-actions';
import { attemptWrite } from '@/store/attempt-write';

import { ThemeCard } from './theme-card';
import { resolveThemeId } from '../resolve-theme-id';

export function ShelfThemePicker({ shelf }: { shelf: Shelf }): ReactNode {
  const store = useLibraryStore();
  const { requirePro } = useProGate();
  const cardWidth = useCardWidth();
  const selectedThemeId = resolveThemeId(shelf.themeId);

  function saveTheme(themeId: ShelfThemeId): void {
    attemptWrite(() => updateShelf(store, shelf.id, { themeId }));
  }

  function selectTheme(themeId: ShelfThemeId): void {
    if (themeId === selectedThemeId) return;
    if (themeId === DEFAULT_SHELF_THEME_ID) saveTheme(themeId);
    else requirePro('shelfThemes', () => saveTheme(themeId));
  }

  return (
    <Row
      role="radiogroup"
      aria-label={`Theme of ${shelf.name}`}
      gap="md"
      align="stretch"
      isWrapping
    >
      {SHELF_THEME_IDS.map((themeId) => (
        <ThemeCard
          key={themeId}
          themeId={themeId}
          width={cardWidth}
          isSelected={themeId === selectedThemeId}
          onPress={() => selectTheme(themeId)}
        />
      ))}
    </Row>
  );
}

function useCardWidth(): number {
  const insets = useSafeAreaInsets();
  const rowWidth = useWindowDimensions().width - insets.left - insets.right - 2 * SPACING.gutter;
  const phoneColumnCount = useIsLargeText() ? 1 : 2;
  const columnCount = rowWidth > MAX_CONTENT_WIDTH ? 2 * phoneColumnCount : phoneColumnCount;
  return Math.floor((rowWidth - (columnCount - 1) * SPACING.md) / columnCount);
}
