import type { ReactNode } from 'react';

import { Tag } from '@/components/ui/tag';

/** Flags a duplicate. */
export function InLibraryTag(): ReactNode {
  return <Tag label="In library" icon="library" tone="accent" />;
}
