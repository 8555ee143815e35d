import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { useConfirmation } from '@/providers/confirmation-context';

import { useDeleteAccount } from '../hooks/use-delete-account';
import { useSignOut } from '../hooks/use-sign-out';

export function AccountActions(): ReactNode {
  const requestConfirmation = useConfirmation();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();

  function confirmSignOut(): void {
    requestConfirmation({
      title: 'Sign out?',
      message: "Your links keep working, but they won't update until you sign in again.",
      confirmLabel: 'Sign out',
      onConfirm: () => signOut.mutate(),
    });
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete your account?',
      message:
        'Every shelf link and image link is deleted for good. Your library stays on this phone.',
      confirmLabel: 'Delete account',
      isDestructive: true,
      onConfirm: () => deletion.mutate(),
    });
  }

  return (
    <Column gap="xs" style={styles.actions}>
      <Button
        label="Sign out"
        icon="log-out-outline"
        variant="outlined"
        isLoading={signOut.isPending}
        onPress={confirmSignOut}
      />
      <Button
        label="Delete account"
        variant="destructiveText"
        isLoading={deletion.isPending}
        onPress={confirmDeletion}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto' },
});
