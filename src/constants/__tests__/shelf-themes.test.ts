import { calculateContrastRatio } from '@test/contrast-ratio';

import { COLORS } from '../colors';
import { SHELF_THEME_IDS, SHELF_THEMES } from '../shelf-themes';

describe.each(['light', 'dark'] as const)('in the %s colour scheme', (colorScheme) => {
  it.each(SHELF_THEME_IDS)('captions have 4.5:1 contrast on the %s backdrop', (themeId) => {
    const { backdrop, pattern } = SHELF_THEMES[themeId][colorScheme];

    const ratios = [...backdrop, pattern].map((color) =>
      calculateContrastRatio(color, COLORS[colorScheme].textMuted),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
