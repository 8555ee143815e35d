import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function SignInPrompt({ expiredEmail }: { expiredEmail: string | null }): ReactNode {
  const navigation = useRootNavigation();
  const signInButton = (
    <Button
      label="Sign in with email"
      icon="mail-outline"
      onPress={() => navigation.navigate('SignIn')}
    />
  );

  return expiredEmail === null ? (
    <EmptyState
      pose="reading"
      title="Sign in to share"
      message="An account lets you make links to shelves and images. Everything else works without one."
    >
      {signInButton}
    </EmptyState>
  ) : (
    <EmptyState
      pose="sleeping"
      title="Your sign-in has expired"
      message={`Sign in again as ${expiredEmail}. Changes to your links are kept until then.`}
    >
      {signInButton}
    </EmptyState>
  );
}
