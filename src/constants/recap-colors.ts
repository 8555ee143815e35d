import type { Gradient } from './colors';

export const RECAP_GRADIENTS = {
  month: ['#312e81', '#6d28d9', '#c2410c'],
  year: ['#082f49', '#0f766e', '#a16207'],
} as const satisfies Record<string, Gradient>;

export const RECAP_COLORS = {
  text: '#ffffff',
  accent: '#fde3b0',
  panel: 'rgba(255, 255, 255, 0.14)',
  ornament: 'rgba(255, 255, 255, 0.06)',
  board: '#e8d3b4',
};
