import { SHELF_THEME_IDS, type ShelfThemeId } from '@/constants/shelf-themes';
import { DEFAULT_SHELF_THEME_ID } from '@/domain/shelves/shelf';

/** A backup from a later release can name an unknown theme, which is drawn as the default. */
export function resolveThemeId(storedThemeId: string): ShelfThemeId {
  return SHELF_THEME_IDS.find((themeId) => themeId === storedThemeId) ?? DEFAULT_SHELF_THEME_ID;
}
