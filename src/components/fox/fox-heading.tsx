import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { Fox, type FoxPose } from './fox';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';

const MAX_ILLUSTRATION_SIZE = 104;

export interface FoxHeadingProps {
  pose: FoxPose;
  title: string;
  titleColor?: ColorName;
  message: string;
}

/**
 * The fox beside a heading, for a screen that shares its height with the keyboard or the camera.
 * Large text takes the whole width.
 */
export function FoxHeading({ pose, title, titleColor, message }: FoxHeadingProps): ReactNode {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return (
    <Row gap="md">
      {!isLargeText && <Fox pose={pose} size={Math.min(MAX_ILLUSTRATION_SIZE, height / 8)} />}
      <Column isFlexible>
        <Text role="heading" variant="headline" color={titleColor}>
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </Row>
  );
}
