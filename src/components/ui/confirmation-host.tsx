import { type PropsWithChildren, type ReactNode, useCallback, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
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

const MAX_WIDTH = 400;
const WINDOW_FRACTION = 0.86;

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
  const { width, height } = useWindowDimensions();
  // On iOS, Paper puts `width` on an outer view and `maxWidth` and `maxHeight` on an inner one,
  // where they neither limit the outer view nor resolve a percentage against the window.
  const sizeStyle = {
    width: Math.min(MAX_WIDTH, width * WINDOW_FRACTION),
    maxHeight: height * WINDOW_FRACTION,
  };

  function handleConfirm(): void {
    onClose();
    request.onConfirm();
  }

  return (
    <Dialog visible onDismiss={onClose} style={[styles.dialog, sizeStyle]}>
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
  dialog: { alignSelf: 'center', borderRadius: RADII.card },
  // Paper adds a top margin to a dialog's first child.
  scrollView: { marginTop: 0 },
  content: { gap: SPACING.sm, padding: SPACING.xl, paddingBottom: SPACING.md },
  buttons: { marginTop: SPACING.md },
});
