import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { contentStyles } from './content-styles';
import { Column, Row } from './stack';
import { Text } from './text';

interface TabHeaderProps {
  overline: string;
  title: string;
  actions?: ReactNode;
  /** Must match the content below, so that both start at the same edge on a tablet. */
  isWide?: boolean;
}

export function TabHeader({ overline, title, actions, isWide = false }: TabHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={[contentStyles.column, isWide && contentStyles.wide, styles.header]}>
      <Column isFlexible>
        <Text variant="overline" color="textMuted" numberOfLines={1}>
          {overline}
        </Text>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
