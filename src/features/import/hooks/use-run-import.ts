import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { playHaptic } from '@/lib/haptics';
import { showErrorToast } from '@/lib/toast';
import { yieldToEventLoop } from '@/lib/yield-to-event-loop';
import { useLibraryStore } from '@/providers/library-provider';
import {
  importInSteps,
  type ImportRequest,
  type ImportResult,
} from '@/store/actions/import-actions';

const IMPORT_KEY = ['import'];

interface ImportRun {
  startImport: (request: ImportRequest) => void;
  /** From 0 to 1 while the import runs, and otherwise null. */
  progress: number | null;
  result: ImportResult | undefined;
  clearResult: () => void;
}

export function useRunImport(): ImportRun {
  const store = useLibraryStore();
  const queryClient = useQueryClient();
  const [fraction, setFraction] = useState(0);
  const { mutate, isPending, data, reset } = useMutation({
    mutationKey: IMPORT_KEY,
    mutationFn: async (request: ImportRequest) => {
      const steps = importInSteps(store, request);
      let step = steps.next();
      while (!step.done) {
        setFraction(step.value);
        await yieldToEventLoop();
        step = steps.next();
      }
      return step.value;
    },
    onSuccess: ({ unsavedCount }) => playHaptic(unsavedCount === 0 ? 'success' : 'error'),
    onError: () =>
      showErrorToast('The import stopped', {
        message: 'Import the file again. Books that were already added are skipped.',
      }),
  });

  function startImport(request: ImportRequest): void {
    // A double tap arrives before `isPending` renders, and two runs would add each book twice.
    if (queryClient.isMutating({ mutationKey: IMPORT_KEY }) === 0) mutate(request);
  }

  return { startImport, progress: isPending ? fraction : null, result: data, clearResult: reset };
}
