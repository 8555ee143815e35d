import type { ColorScheme, Gradient } from './colors';

export interface ShelfPalette {
  /** From top to bottom. Text in `textMuted` must have 4.5:1 contrast on each colour. */
  backdrop: Gradient;
  /** The pattern on the backdrop, under the same contrast rule. */
  pattern: string;
  /** From top to bottom. */
  board: Gradient;
  boardShadow: string;
  /** The ornaments at the ends of the board, and its inlay. */
  ornament: string;
}

interface ShelfTheme extends Record<ColorScheme, ShelfPalette> {
  name: string;
  description: string;
  board: { height: number; borderRadius: number; hasInlay: boolean };
}

const LIGHT_SHADOW = '0 4px 6px rgba(15, 23, 42, 0.18)';
const DARK_SHADOW = '0 5px 8px rgba(0, 0, 0, 0.5)';

export const SHELF_THEME_IDS = [
  'oak',
  'library',
  'greenhouse',
  'seaside',
  'starlight',
  'blossom',
  'loft',
  'deco',
] as const;
export type ShelfThemeId = (typeof SHELF_THEME_IDS)[number];

export const SHELF_THEMES: Record<ShelfThemeId, ShelfTheme> = {
  oak: {
    name: 'Oak',
    description: 'Pale and plain',
    board: { height: 10, borderRadius: 5, hasInlay: false },
    light: {
      backdrop: ['#f4f6fb', '#f4f6fb'],
      pattern: '#f4f6fb',
      board: ['#e8d3b4', '#cfae82'],
      boardShadow: LIGHT_SHADOW,
      ornament: '#cfae82',
    },
    dark: {
      backdrop: ['#0b1220', '#0b1220'],
      pattern: '#0b1220',
      board: ['#a9875c', '#75562f'],
      boardShadow: DARK_SHADOW,
      ornament: '#75562f',
    },
  },
  library: {
    name: 'Old library',
    description: 'Walnut, brass',
    board: { height: 15, borderRadius: 2, hasInlay: true },
    light: {
      backdrop: ['#f7ecd9', '#edd9b9'],
      pattern: '#e3cba3',
      board: ['#7a4a2b', '#3f2314'],
      boardShadow: LIGHT_SHADOW,
      ornament: '#c2933a',
    },
    dark: {
      backdrop: ['#2a1812', '#170d0a'],
      pattern: '#40271b',
      board: ['#80502f', '#482816'],
      boardShadow: DARK_SHADOW,
      ornament: '#d9ad55',
    },
  },
  greenhouse: {
    name: 'Greenhouse',
    description: 'Ferns, ivy',
    board: { height: 11, borderRadius: 3, hasInlay: false },
    light: {
      backdrop: ['#e9f5e1', '#cfe8cc'],
      pattern: '#b9dbb5',
      board: ['#ffffff', '#dde3d5'],
      boardShadow: LIGHT_SHADOW,
      ornament: '#3f8f4f',
    },
    dark: {
      backdrop: ['#0f2a1e', '#081711'],
      pattern: '#19412d',
      board: ['#c5d1bd', '#879882'],
      boardShadow: DARK_SHADOW,
      ornament: '#5bb46b',
    },
  },
  seaside: {
    name: 'Seaside',
    description: 'Driftwood, rope',
    board: { height: 13, borderRadius: 7, hasInlay: false },
    light: {
      backdrop: ['#d3edf8', '#e4f5f4', '#fbf0d9'],
      pattern: '#b2dcec',
      board: ['#d9d2c6', '#9f9587'],
      boardShadow: LIGHT_SHADOW,
      ornament: '#1f5f8b',
    },
    dark: {
      backdrop: ['#07304a', '#072336', '#08161f'],
      pattern: '#0f4463',
      board: ['#a9a398', '#6b655b'],
      boardShadow: DARK_SHADOW,
      ornament: '#ecd7a4',
    },
  },
  starlight: {
    name: 'Starlight',
    description: 'Glowing glass',
    board: { height: 7, borderRadius: 4, hasInlay: false },
    light: {
      backdrop: ['#dcd9fb', '#ebdffa', '#fde6ee'],
      pattern: '#ffffff',
      board: ['#c4b5fd', '#7c5ce6'],
      boardShadow: '0 3px 14px rgba(124, 92, 230, 0.65)',
      ornament: '#e9a20c',
    },
    dark: {
      backdrop: ['#0b0a2b', '#1c1247', '#2d1450'],
      pattern: '#463a8a',
      board: ['#f1ecff', '#a78bfa'],
      boardShadow: '0 2px 16px rgba(167, 139, 250, 0.85)',
      ornament: '#fcd34d',
    },
  },
  blossom: {
    name: 'Blossom',
    description: 'Red lacquer',
    board: { height: 10, borderRadius: 1, hasInlay: false },
    light: {
      backdrop: ['#fff3f4', '#fde0e6'],
      pattern: '#f9c9d5',
      board: ['#c5303e', '#7f1523'],
      boardShadow: LIGHT_SHADOW,
      ornament: '#f58fb0',
    },
    dark: {
      backdrop: ['#2d1020', '#170912'],
      pattern: '#4d1d36',
      board: ['#cf3a48', '#851827'],
      boardShadow: DARK_SHADOW,
      ornament: '#fbb6cd',
    },
  },
  loft: {
    name: 'Loft',
    description: 'Brick, steel',
    board: { height: 9, borderRadius: 0, hasInlay: false },
    light: {
      backdrop: ['#f5dccf', '#eec8b6'],
      pattern: '#faeee6',
      board: ['#5b6470', '#262c35'],
      boardShadow: LIGHT_SHADOW,
      ornament: '#262c35',
    },
    dark: {
      backdrop: ['#3d1f19', '#281411'],
      pattern: '#1a0e0c',
      board: ['#9aa4b1', '#59626e'],
      boardShadow: DARK_SHADOW,
      ornament: '#8994a2',
    },
  },
  deco: {
    name: 'Art deco',
    description: 'Emerald, gold',
    board: { height: 13, borderRadius: 0, hasInlay: true },
    light: {
      backdrop: ['#fdfaf0', '#f6efda'],
      pattern: '#e9d9a8',
      board: ['#12695a', '#073d35'],
      boardShadow: LIGHT_SHADOW,
      ornament: '#d4a72c',
    },
    dark: {
      backdrop: ['#15171a', '#090a0c'],
      pattern: '#3a331c',
      board: ['#178470', '#0a4c41'],
      boardShadow: DARK_SHADOW,
      ornament: '#e8c45a',
    },
  },
};
