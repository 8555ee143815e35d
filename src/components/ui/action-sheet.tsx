import type { ReactNode } from 'react';

import { type ListRowProps, TouchableRow } from './list-row';
import { Sheet } from './sheet';
import { Column } from './stack';

export interface SheetAction extends Omit<ListRowProps, 'trailing'> {
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: readonly SheetAction[];
  onClose: () => void;
}

/** A sheet of commands. It closes before it runs the chosen one. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps): ReactNode {
  function runAction(action: SheetAction): void {
    onClose();
    action.onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Column>
        {actions.map((action) => (
          <TouchableRow
            key={action.title}
            {...action}
            trailing={null}
            onPress={() => runAction(action)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
