import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import { playHaptic } from '@/lib/haptics';

import { NumberInput } from './number-input';
import type { SessionFormApi } from '../hooks/use-session-editor';

interface NumberStepperProps {
  control: SessionFormApi['control'];
  name: 'amount' | 'minutes';
  label: string;
  /** Shown as the placeholder. The buttons step from it while the field is empty. */
  emptyValue: number;
  step?: number;
  onSubmit: () => void;
}

/** The form's main number. When empty it takes the focus, so the reader can type at once. */
export function NumberStepper({
  control,
  name,
  label,
  emptyValue,
  step = 1,
  onSubmit,
}: NumberStepperProps): ReactNode {
  const { value, onChange } = useController({ control, name }).field;

  function addToValue(addend: number): void {
    const typedValue = Number.parseInt(value, 10);
    const currentValue = Number.isNaN(typedValue) ? emptyValue : typedValue;
    playHaptic('selection');
    onChange(String(Math.max(0, currentValue + addend)));
  }

  return (
    <Row gap="sm" style={styles.stepper}>
      <IconButton icon="remove" label="Decrease" onPress={() => addToValue(-step)} />
      <NumberInput
        aria-label={label}
        variant="display"
        autoFocus={value === ''}
        placeholder={String(emptyValue)}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      <IconButton icon="add" label="Increase" onPress={() => addToValue(step)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: { width: '100%', maxWidth: 340, alignSelf: 'center', paddingHorizontal: SPACING.md },
});
