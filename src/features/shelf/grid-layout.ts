import { SPACING } from '@/constants/layout';

export const COVER_GAP = 14;
/** How far a board extends beyond its first and last cover. */
export const BOARD_OVERHANG = SPACING.sm;

const MIN_COLUMN_COUNT = 3;
const PREFERRED_COVER_WIDTH = 110;

export interface GridLayout {
  columnCount: number;
  coverWidth: number;
}

/** A wider pane gets more columns, not larger covers. */
export function calculateGridLayout(paneWidth: number): GridLayout {
  const rowWidth = paneWidth - 2 * (SPACING.gutter + BOARD_OVERHANG) + COVER_GAP;
  const fittingCount = Math.floor(rowWidth / (PREFERRED_COVER_WIDTH + COVER_GAP));
  const columnCount = Math.max(MIN_COLUMN_COUNT, fittingCount);
  return { columnCount, coverWidth: rowWidth / columnCount - COVER_GAP };
}
