import { MutationCache, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { BackupError } from '@/domain/backup/backup-error';
import { ImportError } from '@/domain/import/import-error';
import { ApiError } from '@/lib/api/api-error';
import { reportError } from '@/lib/report-error';

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** A failed request is shown at once with a Retry button, so none is retried or paused. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportUnexpectedError }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The screen names the cause of an expected error, whose `cause` can quote the reader's file. */
function reportUnexpectedError(error: Error): void {
  const isExpected =
    error instanceof ApiError || error instanceof BackupError || error instanceof ImportError;
  if (!isExpected) reportError(error);
}
