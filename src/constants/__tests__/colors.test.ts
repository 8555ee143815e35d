import { calculateContrastRatio } from '@test/contrast-ratio';

import { COLORS } from '../colors';
import { COVER_PALETTES } from '../cover-colors';

describe.each(['light', 'dark'] as const)('%s colours', (colorScheme) => {
  it.each([
    ['text', 'background'],
    ['textMuted', 'background'],
    ['textMuted', 'border'],
    ['placeholder', 'surface'],
    ['primary', 'background'],
    ['primary', 'primaryContainer'],
    ['onPrimary', 'primary'],
    ['accent', 'accentContainer'],
    ['error', 'errorContainer'],
  ] as const)('give %s on %s a contrast of at least 4.5', (foreground, background) => {
    const colors = COLORS[colorScheme];

    expect(calculateContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});

it.each(COVER_PALETTES)('gives the cover $background a contrast of at least 4.5', (palette) => {
  expect(calculateContrastRatio(palette.foreground, palette.background)).toBeGreaterThanOrEqual(
    4.5,
  );
});
