import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactNode, useState } from 'react';

export function QueryProvider({ children }: PropsWithChildren): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/** A failed request is shown at once with a Retry button, so none is retried or paused. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always', refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
