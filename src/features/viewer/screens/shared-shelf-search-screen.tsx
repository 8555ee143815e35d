import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/types/navigation';

import { CopyStatusBar } from '../components/copy-status-bar';
import { SnapshotBrowser } from '../components/snapshot-browser';
import { UnavailableShelf } from '../components/unavailable-shelf';
import { useShelfCopy } from '../hooks/use-shelf-copy';

export function SharedShelfSearchScreen({ route }: ScreenProps<'SharedShelfSearch'>): ReactNode {
  const { code } = route.params;
  const query = useShelfCopy(code);
  const copy = query.data;
  if (copy === undefined || copy.isRevoked) return <UnavailableShelf code={code} query={query} />;

  return (
    <Screen>
      <ScreenHeader title="Search by title" />
      <SnapshotBrowser
        books={copy.books}
        status={<CopyStatusBar code={code} copy={copy} query={query} />}
        autoFocus
      />
    </Screen>
  );
}
