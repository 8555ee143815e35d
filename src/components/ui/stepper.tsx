import type { ReactNode } from 'react';

import { useAnnouncementRequest } from '@/hooks/use-announcement';

import { IconButton } from './icon-button';
import { Column, Row } from './stack';
import { Text } from './text';

interface StepperProps<Value> {
  /** Completes the buttons' labels, as in "Previous year". */
  unitName: string;
  title: string;
  description?: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A title between two buttons that select the adjacent entries of `values`. */
export function Stepper<Value>({
  unitName,
  title,
  description,
  values,
  value,
  onChange,
}: StepperProps<Value>): ReactNode {
  const index = values.indexOf(value);
  const previousValue = values[index - 1];
  const nextValue = values[index + 1];
  const requestAnnouncement = useAnnouncementRequest(`${title}. ${description ?? ''}`);

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    requestAnnouncement();
  }

  return (
    <Row gap="sm">
      <IconButton
        icon="chevron-back"
        label={`Previous ${unitName}`}
        isDisabled={previousValue === undefined}
        onPress={() => selectValue(previousValue ?? value)}
      />
      <Column isFlexible>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted" align="center">
            {description}
          </Text>
        )}
      </Column>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unitName}`}
        isDisabled={nextValue === undefined}
        onPress={() => selectValue(nextValue ?? value)}
      />
    </Row>
  );
}
