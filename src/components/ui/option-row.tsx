import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from './list-row';
import { SelectionMark } from './selection-mark';
import { Touchable } from './touchable';

interface OptionRowProps extends Omit<ListRowProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ role, isSelected, onPress, ...rowProps }: OptionRowProps): ReactNode {
  return (
    <Touchable
      role={role}
      aria-label={rowProps.title}
      aria-checked={isSelected}
      accessibilityHint={rowProps.description}
      haptic="selection"
      onPress={onPress}
    >
      <ListRow {...rowProps} trailing={<SelectionMark isSelected={isSelected} />} />
    </Touchable>
  );
}
