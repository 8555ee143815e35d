import type { Gradient } from './colors';

export interface CardPalette {
  background: Gradient;
  text: string;
  accent: string;
  /** A panel or an illustration. */
  shape: string;
}

/** A card looks the same in both colour schemes. */
export const CARD_PALETTES = {
  paper: {
    background: ['#f7ecd4', '#f0dfbb'],
    text: '#4a2e12',
    accent: '#9a3412',
    shape: '#b8935c',
  },
  tide: {
    background: ['#0f4c5c', '#0a303b'],
    text: '#fdf6e7',
    accent: '#f6d9a0',
    shape: '#ffffff',
  },
  ink: { background: ['#1e293b', '#0f172a'], text: '#f8fafc', accent: '#f8c76b', shape: '#334155' },
  dusk: {
    background: ['#2e1065', '#6d28d9', '#be185d', '#f47b2a'],
    text: '#ffffff',
    accent: '#fde68a',
    shape: '#2a0f45',
  },
  fern: {
    background: ['#14532d', '#0b3a1f'],
    text: '#14381f',
    accent: '#7fbf7a',
    shape: '#f3f8e8',
  },
  archive: {
    background: ['#fdfbf5', '#f5efe0'],
    text: '#1f2a44',
    accent: '#b91c1c',
    shape: '#a9c4dc',
  },
  jacket: {
    background: ['#831843', '#831843'],
    text: '#1c1917',
    accent: '#ffdbe8',
    shape: '#fffaf2',
  },
  poster: {
    background: ['#fbbf24', '#f59e0b'],
    text: '#2b170d',
    accent: '#fff3e2',
    shape: '#2b170d',
  },
} as const satisfies Record<string, CardPalette>;
