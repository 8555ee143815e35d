import type { ReactNode } from 'react';

import { Icon } from './icon';

/** Marks a row that opens another screen. */
export function Chevron(): ReactNode {
  return <Icon name="chevron-forward" size={18} color="textMuted" />;
}
