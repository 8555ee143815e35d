import { ApiError, hasApiErrorCode } from '@/lib/api/api-error';
import { useServices } from '@/providers/services-context';
import { readAccountSession } from '@/store/account-session';
import type { AccountClient } from '@/store/actions/share-sync-actions';

import { useReloadAccountSession } from './use-account-session';

type SendAuthorizedRequest = <Result>(
  sendRequest: (client: AccountClient) => Promise<Result>,
) => Promise<Result>;

/** Passes the stored credentials to a request. A token that the API refuses is removed. */
export function useAuthorizedRequest(): SendAuthorizedRequest {
  const services = useServices();
  const reloadSession = useReloadAccountSession();

  return async (sendRequest) => {
    const session = await readAccountSession(services);
    if (session.status !== 'signedIn') {
      throw new ApiError('rejected', 'No token is stored', { status: 401, code: 'unauthorized' });
    }
    try {
      return await sendRequest({ api: services.api, email: session.email, token: session.token });
    } catch (error) {
      if (hasApiErrorCode(error, 'unauthorized')) {
        await services.tokenStorage.removeToken();
        await reloadSession();
      }
      throw error;
    }
  };
}
