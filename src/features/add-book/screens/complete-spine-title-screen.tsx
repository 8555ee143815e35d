import type { ReactNode } from 'react';

import { getDestination } from '@/domain/book-entry/book-fields';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { ScreenProps } from '@/types/navigation';

import { DraftEditor } from '../components/draft-editor';

export function CompleteSpineTitleScreen({ route }: ScreenProps<'CompleteSpineTitle'>): ReactNode {
  const { title, otherTitles, status, shelfId } = route.params;
  const navigation = useRootNavigation();
  return (
    <DraftEditor
      draft={{ source: 'photo', title }}
      destination={{ ...getDestination(shelfId), status }}
      onSaved={() => navigation.popTo('SpineMatches', { titles: otherTitles, shelfId })}
    />
  );
}
