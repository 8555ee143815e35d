import type { ReactNode } from 'react';

import { Fox, type FoxPose } from './fox';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

interface FoxHeadingProps {
  pose: FoxPose;
  title: string;
  message: string;
}

/** Introduces a form. It is low enough to leave the first field above the keyboard. */
export function FoxHeading({ pose, title, message }: FoxHeadingProps): ReactNode {
  return (
    <Row gap="md">
      <Fox pose={pose} size={104} />
      <Column gap="xs" isFlexible>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
