import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, SPACING } from '@/constants/layout';

import { Chevron } from './chevron';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { RowContent } from './row-content';
import { Row } from './stack';
import { Text } from './text';
import type { Tone } from './tone';
import { Touchable } from './touchable';

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** A tag or a labelled button, which moves below the text when that is large. */
  accessory?: ReactNode;
  /** An icon-sized element. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  accessory,
  trailing,
}: ListRowProps): ReactNode {
  return (
    <Row gap="md" style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <RowContent accessory={accessory}>
        <Text variant="bodyStrong" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </RowContent>
      {trailing}
    </Row>
  );
}

interface TouchableRowProps extends ListRowProps {
  onPress: () => void;
}

/** A row that is one control. `trailing` defaults to a chevron and must not be a control. */
export function TouchableRow({ onPress, ...rowProps }: TouchableRowProps): ReactNode {
  return (
    <Touchable
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onPress}
    >
      <ListRow trailing={<Chevron />} {...rowProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: BUTTON_HEIGHT, paddingVertical: SPACING.md },
});
