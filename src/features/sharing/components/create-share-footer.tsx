import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { useAccountSession } from '@/features/account';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useCreateShareLink } from '../hooks/use-create-share-link';

export function CreateShareFooter({ shelfIds }: { shelfIds: string[] }): ReactNode {
  const navigation = useRootNavigation();
  const session = useAccountSession();
  const { createLink, isCreating } = useCreateShareLink(shelfIds);
  return (
    <ScreenFooter>
      {session.status === 'signedIn' ? (
        <Button label="Share this list" icon="link" isLoading={isCreating} onPress={createLink} />
      ) : (
        <Button
          label="Sign in to share"
          icon="mail-outline"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </ScreenFooter>
  );
}
