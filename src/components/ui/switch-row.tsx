import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

import { SPACING } from '@/constants/layout';

import { ListRow, type ListRowProps } from './list-row';

interface SwitchRowProps extends Omit<ListRowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          hitSlop={SPACING.md}
          value={isOn}
          onValueChange={onChange}
        />
      }
    />
  );
}
