export interface CoverPalette {
  background: string;
  foreground: string;
  /** Replaces a `background` that is too pale to show through the backdrop's overlay. */
  tint?: string;
}

/** A title's hash indexes this list, so reordering it changes every reader's covers. */
export const COVER_PALETTES = [
  { background: '#0f4c5c', foreground: '#f6d9a0' },
  { background: '#9a3412', foreground: '#ffe8cf' },
  { background: '#312e81', foreground: '#e3dcff' },
  { background: '#f0dfbb', foreground: '#5b3a1a', tint: '#d99a2b' },
  { background: '#14532d', foreground: '#d9f2c7' },
  { background: '#831843', foreground: '#ffdbe8' },
  { background: '#1e293b', foreground: '#f8c76b' },
  { background: '#cfe3ec', foreground: '#173f55', tint: '#3b8fb8' },
  { background: '#e9b44c', foreground: '#3d2318' },
] as const satisfies readonly CoverPalette[];

export const COVER_SPINE_COLORS = {
  shade: 'rgba(0, 0, 0, 0.2)',
  highlight: 'rgba(255, 255, 255, 0.22)',
};
