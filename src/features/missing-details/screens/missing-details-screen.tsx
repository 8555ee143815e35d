import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';
import { useIsFirstRender } from '@/hooks/use-is-first-render';

import { LookupProgress } from '../components/lookup-progress';
import { LookupStart } from '../components/lookup-start';
import { LookupSummary } from '../components/lookup-summary';
import { useDetailsLookup } from '../hooks/use-details-lookup';

export function MissingDetailsScreen(): ReactNode {
  // Counting the missing details reads every book.
  const isFirstRender = useIsFirstRender();
  return (
    <Screen>
      <ScreenHeader title="Fill in details" />
      {isFirstRender ? <LookupSkeleton /> : <LookupSteps />}
    </Screen>
  );
}

function LookupSteps(): ReactNode {
  const { run, startLookup, stopLookup } = useDetailsLookup();
  if (run === null) return <LookupStart onStart={startLookup} />;
  if (run.isRunning) return <LookupProgress run={run} onStop={stopLookup} />;
  return <LookupSummary run={run} onContinue={() => startLookup(run.books)} />;
}

function LookupSkeleton(): ReactNode {
  return (
    <ScrollContent>
      <Skeleton width="100%" height={104} />
      <Skeleton width="100%" height={128} />
      <Skeleton width="100%" height={240} />
    </ScrollContent>
  );
}
