import type { ReactNode } from 'react';

import type { ListRowProps } from '@/components/ui/list-row';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';

export interface Choice<Value> extends Pick<ListRowProps, 'title' | 'description' | 'icon'> {
  value: Value;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selectedValue,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column role="radiogroup" aria-label={title}>
        {choices.map(({ value, ...rowProps }) => (
          <OptionRow
            key={String(value)}
            {...rowProps}
            role="radio"
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
