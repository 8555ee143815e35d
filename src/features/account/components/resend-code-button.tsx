import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';
import { showSuccessToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps): ReactNode {
  const { api } = useServices();
  const codeRequest = useMutation({
    mutationFn: () => api.requestSignInCode(email),
    onSuccess: () => {
      showSuccessToast('New code sent', { message: 'The earlier one no longer works.' });
      onSent();
    },
    onError: (error): void => showApiErrorToast(error, () => codeRequest.mutate()),
  });

  return (
    <Button
      label="Send a new code"
      // The keyboard can cover the toast.
      icon={codeRequest.isSuccess ? 'checkmark-circle' : 'refresh'}
      variant="tonal"
      isCompact
      isLoading={codeRequest.isPending}
      onPress={() => codeRequest.mutate()}
    />
  );
}
