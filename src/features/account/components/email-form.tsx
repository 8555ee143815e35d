import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { emailFormSchema, INVALID_EMAIL_MESSAGE } from '@/domain/sharing/sign-in-forms';
import { hasApiErrorCode } from '@/lib/api/api-error';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';
import { useServices } from '@/providers/services-context';

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const { api } = useServices();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => api.requestSignInCode(email),
    onSuccess: (_result, email) => onCodeSent(email),
    onError: (error) => {
      if (hasApiErrorCode(error, 'validation_failed')) {
        setError('email', { message: INVALID_EMAIL_MESSAGE });
      } else {
        showApiErrorToast(error, submitForm);
      }
    },
  });

  function submitForm(): void {
    void handleSubmit(({ email }) => codeRequest.mutate(email))();
  }

  return (
    <>
      <ScrollContent>
        <FoxHeading
          pose="reading"
          title="No password"
          message="We'll email you a six-digit code to sign in with."
        />
        <FormTextField
          control={control}
          name="email"
          label="Email address"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <ListCard>
          <ListRow
            icon="lock-closed"
            title="Only for sharing"
            description="Signing in doesn't upload or back up your library."
          />
        </ListCard>
      </ScrollContent>
      <ScreenFooter>
        <Button
          label="Email me a code"
          icon="mail-outline"
          isLoading={codeRequest.isPending}
          onPress={submitForm}
        />
      </ScreenFooter>
    </>
  );
}
