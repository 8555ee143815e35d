import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useConfirmation } from '@/providers/confirmation-context';
import type { ScreenProps } from '@/types/navigation';

import { ShelfPhotoPrompt } from '../components/shelf-photo/shelf-photo-prompt';
import { SpineTitleEditor } from '../components/shelf-photo/spine-title-editor';
import type { RecognizedShelf } from '../hooks/use-spine-recognition';

export function ShelfPhotoScreen({ route }: ScreenProps<'ShelfPhoto'>): ReactNode {
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();
  const [shelf, setShelf] = useState<RecognizedShelf | null>(null);
  const [hasEdits, setHasEdits] = useState(false);
  useDiscardGuard(hasEdits);

  function discardPhoto(): void {
    setHasEdits(false);
    setShelf(null);
  }

  function confirmRetake(): void {
    requestConfirmation({
      title: 'Start again with a new photo?',
      message: 'Your changes to these titles will be lost.',
      confirmLabel: 'Start again',
      isDestructive: true,
      onConfirm: discardPhoto,
    });
  }

  function searchTitles(titles: string[]): void {
    setHasEdits(false);
    navigation.navigate('SpineMatches', { titles, shelfId: route.params.shelfId });
  }

  return (
    <Screen>
      <ScreenHeader title="Shelf photo" />
      {shelf === null ? (
        <ShelfPhotoPrompt onRecognized={setShelf} />
      ) : (
        <SpineTitleEditor
          shelf={shelf}
          onEdit={() => setHasEdits(true)}
          onRetake={hasEdits ? confirmRetake : discardPhoto}
          onSubmit={searchTitles}
        />
      )}
    </Screen>
  );
}
