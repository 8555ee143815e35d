import type { ReactNode } from 'react';

import type { ScreenProps } from '@/types/navigation';

import { SnapshotScanner } from '../components/snapshot-scanner';
import { UnavailableShelf } from '../components/unavailable-shelf';
import { useShelfCopy } from '../hooks/use-shelf-copy';

export function SharedShelfScannerScreen({ route }: ScreenProps<'SharedShelfScanner'>): ReactNode {
  const { code } = route.params;
  const query = useShelfCopy(code);
  const copy = query.data;
  if (copy === undefined || copy.isRevoked) return <UnavailableShelf code={code} query={query} />;

  return <SnapshotScanner code={code} copy={copy} hasRefreshFailed={query.isError} />;
}
