import type { BadgeCode } from './badges';

/** The shades of one metal or enamel. They are the same in both colour schemes. */
export interface MedalPalette {
  light: string;
  base: string;
  dark: string;
  emblem: string;
}

export const MEDAL_PALETTES: Record<BadgeCode | 'gold' | 'locked', MedalPalette> = {
  firstBook: { light: '#6ee7b7', base: '#10b981', dark: '#065f46', emblem: '#ffffff' },
  books10: { light: '#93c5fd', base: '#3b82f6', dark: '#1e3a8a', emblem: '#ffffff' },
  books50: { light: '#c4b5fd', base: '#8b5cf6', dark: '#4c1d95', emblem: '#ffffff' },
  books100: { light: '#f9a8d4', base: '#ec4899', dark: '#831843', emblem: '#ffffff' },
  streak7: { light: '#fdba74', base: '#f97316', dark: '#9a3412', emblem: '#ffffff' },
  streak30: { light: '#fca5a5', base: '#ef4444', dark: '#7f1d1d', emblem: '#ffffff' },
  pages1000: { light: '#67e8f9', base: '#06b6d4', dark: '#155e75', emblem: '#ffffff' },
  gold: { light: '#fff3bf', base: '#fbc531', dark: '#a16207', emblem: '#5c3606' },
  locked: { light: '#d5dce7', base: '#a3b0c4', dark: '#5b6b84', emblem: '#ffffff' },
};

export const MEDAL_HIGHLIGHT_COLOR = '#ffffff';
