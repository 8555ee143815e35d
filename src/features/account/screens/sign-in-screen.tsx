import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

import { CodeForm } from '../components/code-form';
import { EmailForm } from '../components/email-form';
import { useAccountSession } from '../hooks/use-account-session';

export function SignInScreen(): ReactNode {
  const session = useAccountSession();
  const [email, setEmail] = useState(session.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" />
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />
      )}
    </Screen>
  );
}
