import type { PropsWithChildren, ReactNode } from 'react';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';

interface FieldGroupProps extends PropsWithChildren {
  label: string;
}

/** Labels controls that are not text fields, in the style of a text field's label. */
export function FieldGroup({ label, children }: FieldGroupProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {children}
    </Column>
  );
}
