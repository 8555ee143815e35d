import { COVER_HEIGHT_RATIO } from '@/components/books/book-cover';
import { CANVAS_WIDTH } from '@/features/image-sharing';

export const RECAP_HEIGHT = 880;
export const RECAP_PADDING = 40;

export const COVER_GAP = 6;
export const BOARD_HEIGHT = 6;
export const ROW_GAP = 10;

const GRID_WIDTH = CANVAS_WIDTH - 2 * RECAP_PADDING;
const GRID_HEIGHT = 368;

const LARGEST_GRID = { rowCount: 4, columnCount: 9 };
const GRIDS = [{ rowCount: 2, columnCount: 5 }, { rowCount: 3, columnCount: 7 }, LARGEST_GRID];

interface CoverGrid<Item> {
  rows: Item[][];
  coverWidth: number;
  /** The items left out. When it is above 0, the last row has one free cell to state it. */
  overflowCount: number;
}

/** Arranges `items` in the grid that gives the largest covers. */
export function arrangeCoverGrid<Item>(items: readonly Item[]): CoverGrid<Item> {
  const grid = GRIDS.find((candidate) => countCells(candidate) >= items.length) ?? LARGEST_GRID;
  const cellCount = Math.min(items.length, countCells(grid));
  const visibleItems = items.length > cellCount ? items.slice(0, cellCount - 1) : items;
  const columnCount = Math.ceil(cellCount / grid.rowCount);

  const maxWidth = (GRID_WIDTH - (columnCount + 1) * COVER_GAP) / columnCount;
  const maxHeight = GRID_HEIGHT / grid.rowCount - BOARD_HEIGHT - ROW_GAP;
  // Rounding each boundary keeps the rows' lengths within one of each other.
  const getRowStart = (rowIndex: number): number =>
    Math.ceil((rowIndex * cellCount) / grid.rowCount);
  return {
    rows: Array.from({ length: grid.rowCount }, (_, rowIndex) =>
      visibleItems.slice(getRowStart(rowIndex), getRowStart(rowIndex + 1)),
    ),
    coverWidth: Math.floor(Math.min(maxWidth, maxHeight / COVER_HEIGHT_RATIO)),
    overflowCount: items.length - visibleItems.length,
  };
}

function countCells({ rowCount, columnCount }: typeof LARGEST_GRID): number {
  return rowCount * columnCount;
}
