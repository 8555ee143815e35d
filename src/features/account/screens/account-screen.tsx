import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';

import { AccountActions } from '../components/account-actions';
import { AccountCard } from '../components/account-card';
import { ImageLinksSection } from '../components/image-links-section';
import { ShelfLinksSection } from '../components/shelf-links-section';
import { SignInPrompt } from '../components/sign-in-prompt';
import { useAccountSession } from '../hooks/use-account-session';

export function AccountScreen(): ReactNode {
  const session = useAccountSession();
  return (
    <Screen>
      <ScreenHeader title="Account" />
      <ScrollContent>
        {session.status === 'signedIn' && (
          <>
            <AccountCard email={session.email} />
            <ShelfLinksSection />
            <ImageLinksSection />
            <AccountActions />
          </>
        )}
        {(session.status === 'signedOut' || session.status === 'expired') && (
          <SignInPrompt expiredEmail={session.email} />
        )}
      </ScrollContent>
    </Screen>
  );
}
