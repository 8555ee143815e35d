import type { Gradient } from './colors';

/** Keeps the header and the status bar legible when the camera faces a white page. */
export const SCANNER_SCRIM_GRADIENT: Gradient = [
  'rgba(11, 18, 32, 0.9)',
  'rgba(11, 18, 32, 0.7)',
  'rgba(11, 18, 32, 0)',
];
