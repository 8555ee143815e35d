import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** A handle in the right gutter that opens `commands`, which are keyed by label. */
export function DevMenu({ commands }: { commands: Record<string, () => void> }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function runCommand(command: () => void): void {
    setIsOpen(false);
    command();
  }

  if (!isOpen) {
    return (
      <Touchable
        aria-label="Developer menu"
        hitSlop={SPACING.xs}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="construct" size={11} color="onGradient" />
      </Touchable>
    );
  }
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Card>
        <Text variant="heading">Developer menu</Text>
        {Object.entries(commands).map(([label, command]) => (
          <Button
            key={label}
            label={label}
            variant="tonal"
            isCompact
            onPress={() => runCommand(command)}
          />
        ))}
        <Button label="Close" variant="text" isCompact onPress={() => setIsOpen(false)} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: SPACING.lg,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADII.tag,
    borderBottomLeftRadius: RADII.tag,
    backgroundColor: COLORS.light.backdrop,
  },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLORS.light.backdrop,
  },
});
