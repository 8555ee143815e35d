import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import { SYSTEM_DIALOG_COLORS } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';

interface DialogButtonProps {
  label: string;
  color: string;
  fontWeight: '400' | '600';
  onPress: () => void;
}

function DialogButton({ label, color, fontWeight, onPress }: DialogButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
    >
      <Text style={[styles.buttonLabel, { color, fontWeight }]}>{label}</Text>
    </Pressable>
  );
}

interface PickerDialogProps {
  colorScheme: 'light' | 'dark';
  onCancel: () => void;
  onDone: () => void;
  children: ReactNode;
}

export function PickerDialog(props: PickerDialogProps): ReactElement {
  const { colorScheme, onCancel, onDone, children } = props;
  const colors = SYSTEM_DIALOG_COLORS[colorScheme];
  return (
    <Modal
      transparent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onCancel}
    >
      <View style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onCancel} />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { backgroundColor: colors.background }]}
        >
          {children}
          <View style={styles.actions}>
            <DialogButton label="Cancel" color={colors.label} fontWeight="400" onPress={onCancel} />
            <DialogButton label="Done" color={colors.label} fontWeight="600" onPress={onDone} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: RADII.card, padding: SPACING.md },
  actions: { flexDirection: 'row', justifyContent: 'space-between' },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  pressed: { opacity: 0.5 },
  buttonLabel: { fontSize: 17 },
});
