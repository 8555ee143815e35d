import type { ReactNode } from 'react';

import { BADGE_RULES, type BadgeCode } from '@/constants/badges';
import { MEDAL_PALETTES } from '@/constants/medal-colors';
import type { BadgeFinish } from '@/domain/badges/badge';
import { formatNumber } from '@/domain/text/format-number';

import { MedalArtwork } from './medal-artwork';
import { Icon, type IconName } from '../ui/icon';
import { Column } from '../ui/stack';

const EMBLEM_ICONS: Record<BadgeCode, IconName> = {
  firstBook: 'book',
  books10: 'library',
  books50: 'star',
  books100: 'trophy',
  streak7: 'flame',
  streak30: 'bonfire',
  pages1000: 'document-text',
};

interface BadgeMedalProps {
  code: BadgeCode;
  finish?: BadgeFinish;
  isLocked?: boolean;
  /** Both the width and the height. */
  size: number;
}

/** Decorative: the text beside it names the badge. */
export function BadgeMedal({
  code,
  finish = 'standard',
  isLocked = false,
  size,
}: BadgeMedalProps): ReactNode {
  const isGold = finish === 'gold' && !isLocked;
  const ribbonPalette = MEDAL_PALETTES[isLocked ? 'locked' : code];
  const palette = isGold ? MEDAL_PALETTES.gold : ribbonPalette;
  // The padding centres the emblem on the medal's face, above the ribbon.
  const sizeStyle = { width: size, height: size, paddingBottom: size * 0.16 };
  return (
    <Column aria-hidden align="center" justify="center" style={sizeStyle}>
      <MedalArtwork
        palette={palette}
        ribbonPalette={ribbonPalette}
        inscription={formatNumber(BADGE_RULES[code].target)}
        hasSparkles={isGold}
        size={size}
      />
      <Icon
        name={isLocked ? 'lock-closed' : EMBLEM_ICONS[code]}
        size={size * 0.26}
        style={{ color: palette.emblem }}
      />
    </Column>
  );
}
