import type { ReactNode } from 'react';

import { Icon } from './icon';

/** Shows the state of the checkbox or radio control that contains it. */
export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'primary' : 'outline'}
    />
  );
}
