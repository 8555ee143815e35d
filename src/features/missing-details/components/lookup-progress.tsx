import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';

import { CheckedBooksBar } from './checked-books-bar';
import type { LookupRun } from '../hooks/use-details-lookup';

interface LookupProgressProps {
  run: LookupRun;
  onStop: () => void;
}

export function LookupProgress({ run, onStop }: LookupProgressProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <EmptyState
          pose="reading"
          title="Looking up your books"
          message="Keep this screen open. If you stop or leave, what I found is kept."
        >
          <CheckedBooksBar run={run} />
        </EmptyState>
      </ScrollContent>
      <ScreenFooter>
        <Button label="Stop" icon="stop" variant="tonal" onPress={onStop} />
      </ScreenFooter>
    </>
  );
}
