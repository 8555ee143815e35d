import { type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';

import { RADII, SPACING } from '@/constants/layout';
import {
  ConfirmationContext,
  type ConfirmationRequest,
  type ThemedConfirmationRequest,
} from '@/providers/confirmation-context';
import { ThemeProvider } from '@/providers/theme-provider';

import { Button } from './button';
import { Column } from './stack';
import { Text } from './text';

/** Shows the dialog that `useConfirmation` requests, above `children`. */
export function ConfirmationHost({ children }: PropsWithChildren): ReactNode {
  const [request, setRequest] = useState<ThemedConfirmationRequest | null>(null);
  const requestConfirmation = useCallback((nextRequest: ThemedConfirmationRequest) => {
    Keyboard.dismiss();
    setRequest(nextRequest);
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      <Column isFlexible aria-hidden={request !== null} collapsable={false}>
        {children}
      </Column>
      {request && (
        <ThemeProvider appearance={request.colorScheme}>
          <ConfirmationDialog request={request} onClose={() => setRequest(null)} />
        </ThemeProvider>
      )}
    </ConfirmationContext>
  );
}

interface ConfirmationDialogProps {
  request: ConfirmationRequest;
  onClose: () => void;
}

function ConfirmationDialog({ request, onClose }: ConfirmationDialogProps): ReactNode {
  function handleConfirm(): void {
    onClose();
    request.onConfirm();
  }

  return (
    <Dialog visible onDismiss={onClose} style={styles.dialog}>
      <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
        <Text role="heading" variant="heading">
          {request.title}
        </Text>
        <Text color="textMuted">{request.message}</Text>
        <Column gap="xs" style={styles.buttons}>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={handleConfirm}
          />
          <Button label={request.cancelLabel ?? 'Cancel'} variant="text" onPress={onClose} />
        </Column>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '86%',
    maxWidth: 400,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: RADII.card,
  },
  // Paper adds a top margin to a dialog's first child.
  scrollView: { marginTop: 0 },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  buttons: { marginTop: SPACING.md },
});
