import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/providers/services-context';
import { writeCredentials } from '@/store/account-session';

import { useReloadAccountSession } from './use-account-session';

/** Exchanges the code that was mailed to `email` for a token, and stores the token. */
export function useSignIn(email: string): UseMutationResult<void, Error, string> {
  const services = useServices();
  const reloadSession = useReloadAccountSession();
  return useMutation({
    mutationFn: async (code: string) => {
      const { token } = await services.api.verifySignInCode(email, code);
      await writeCredentials(services, { email, token });
    },
    onSuccess: reloadSession,
  });
}
