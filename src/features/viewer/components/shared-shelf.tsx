import type { ReactNode } from 'react';

import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { CopyStatusBar } from './copy-status-bar';
import { SavedShelfMenu } from './saved-shelf-menu';
import { SnapshotBrowser } from './snapshot-browser';
import { UnavailableShelf } from './unavailable-shelf';
import { useLiveShelfCopy } from '../hooks/use-live-shelf-copy';
import { useSharedShelfTitle } from '../hooks/use-saved-shelves';

/** It stays mounted beneath the scanner and the search, so its subscription updates them too. */
export function SharedShelf({ code }: { code: string }): ReactNode {
  const navigation = useRootNavigation();
  const title = useSharedShelfTitle(code);
  const query = useLiveShelfCopy(code);
  const copy = query.data;
  if (copy === undefined || copy.isRevoked) return <UnavailableShelf code={code} query={query} />;

  return (
    <Screen>
      <ScreenHeader title={title} actions={<SavedShelfMenu code={code} />} />
      <SnapshotBrowser
        books={copy.books}
        status={<CopyStatusBar code={code} copy={copy} query={query} />}
      />
      <FloatingButton
        label="Scan"
        icon="barcode-outline"
        onPress={() => navigation.navigate('SharedShelfScanner', { code })}
      />
    </Screen>
  );
}
