export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#f4f6fb',
  surface: '#ffffff',
  border: '#e2e8f0',
  /** The outline of a control that has no other boundary. It has 3:1 contrast on `surface`. */
  outline: '#8391a7',
  text: '#0f172a',
  textMuted: '#475569',
  placeholder: '#64748b',
  primary: '#0f766e',
  onPrimary: '#ffffff',
  primaryContainer: '#dcf1ed',
  selection: '#a7dcd3',
  accent: '#c2410c',
  accentContainer: '#ffedd5',
  error: '#b91c1c',
  errorContainer: '#fee2e2',
  /** For graphics only: it lacks the contrast for text. */
  streak: '#f47b2a',
  star: '#f59e0b',
  onGradient: '#ffffff',
  onGradientContainer: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(15, 23, 42, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

const DARK_COLORS: Colors = {
  background: '#0b1220',
  surface: '#131d31',
  border: '#243047',
  outline: '#64748b',
  text: '#eef2f7',
  textMuted: '#a8b5c9',
  placeholder: '#8493ab',
  primary: '#2dd4bf',
  onPrimary: '#04211d',
  primaryContainer: '#10343a',
  selection: '#17605e',
  accent: '#fdba74',
  accentContainer: '#3a2415',
  error: '#f87171',
  errorContainer: '#3b1a20',
  streak: '#f47b2a',
  star: '#fbbf24',
  onGradient: '#ffffff',
  onGradientContainer: 'rgba(255, 255, 255, 0.16)',
  backdrop: 'rgba(2, 6, 14, 0.72)',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Gradient = readonly [string, string, ...string[]];

/** The same in both colour schemes. Content on them uses `onGradient`. */
export const GRADIENTS = {
  green: ['#059669', '#065f46'],
  blue: ['#2563eb', '#1e40af'],
  purple: ['#7c3aed', '#5b21b6'],
  orange: ['#ea580c', '#9a3412'],
  teal: ['#0f766e', '#134e4a'],
} as const satisfies Record<string, Gradient>;

export const SHADOWS = {
  card: '0 4px 10px rgba(15, 23, 42, 0.03)',
  cover: '0 3px 6px rgba(15, 23, 42, 0.22)',
  floating: '0 10px 20px rgba(15, 23, 42, 0.22)',
};

/** The iOS system colours around the native date picker. */
export const SYSTEM_DIALOG_COLORS = {
  light: { backdrop: '#00000066', background: '#ffffff', label: '#000000' },
  dark: { backdrop: '#00000099', background: '#1c1c1e', label: '#ffffff' },
};
