import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Row } from '@/components/ui/stack';
import { INPUT_TEXT_STYLES } from '@/constants/typography';
import { signInCodeFormSchema } from '@/domain/sharing/sign-in-forms';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { hasApiErrorCode } from '@/lib/api/api-error';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';

import { ResendCodeButton } from './resend-code-button';
import { useSignIn } from '../hooks/use-sign-in';

interface CodeFormProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onChangeEmail }: CodeFormProps): ReactNode {
  const navigation = useRootNavigation();
  const signIn = useSignIn(email);
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(signInCodeFormSchema),
    defaultValues: { code: '' },
  });

  function handleError(error: Error): void {
    if (hasApiErrorCode(error, 'invalid_code')) {
      setError('code', {
        message: 'That code is wrong or has expired. Try again, or get a new one.',
      });
    } else {
      showApiErrorToast(error, submitForm);
    }
  }

  function submitForm(): void {
    void handleSubmit(({ code }) =>
      signIn.mutate(code, { onSuccess: () => navigation.goBack(), onError: handleError }),
    )();
  }

  return (
    <>
      <ScrollContent>
        <FoxHeading
          pose="searching"
          title="Check your email"
          message={`We sent a code to ${email}.`}
        />
        <FormTextField
          control={control}
          name="code"
          label="Six-digit code"
          hint="It works once, for 10 minutes."
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          contentStyle={styles.code}
          onSubmitEditing={submitForm}
        />
        <Row gap="sm" isWrapping>
          <ResendCodeButton email={email} onSent={() => reset()} />
          <Button label="Change email" variant="text" isCompact onPress={onChangeEmail} />
        </Row>
      </ScrollContent>
      <ScreenFooter>
        <Button label="Sign in" isLoading={signIn.isPending} onPress={submitForm} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...INPUT_TEXT_STYLES.signInCode, textAlign: 'center' },
});
