import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

interface ChoiceRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  onPress: () => void;
}

/** A label with its current value, which opens a ChoiceSheet. */
export function ChoiceRow({
  label,
  value,
  valueColor = 'primary',
  onPress,
}: ChoiceRowProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value}`} onPress={onPress}>
      <Row gap="sm" style={styles.row}>
        <Text numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        <Text variant="label" color={valueColor} numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" size={16} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE + SPACING.xs },
  label: { flex: 1 },
  value: { maxWidth: '50%' },
});
