import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useConfirmation } from '@/providers/confirmation-context';

interface SpineMatchFooterProps {
  selectedCount: number;
  unmatchedCount: number;
  isSearching: boolean;
  onAdd: () => void;
}

export function SpineMatchFooter({
  selectedCount,
  unmatchedCount,
  isSearching,
  onAdd,
}: SpineMatchFooterProps): ReactNode {
  const navigation = useRootNavigation();
  const requestConfirmation = useConfirmation();

  function closeScreen(): void {
    if (unmatchedCount === 0) {
      navigation.popToTop();
      return;
    }
    requestConfirmation({
      title: `Skip ${formatCount(unmatchedCount, 'title')}?`,
      message: "Titles without a match or details aren't kept.",
      confirmLabel: 'Skip',
      onConfirm: () => navigation.popToTop(),
    });
  }

  return (
    <ScreenFooter>
      {selectedCount > 0 ? (
        <Button label={`Add ${formatCount(selectedCount, 'book')}`} icon="add" onPress={onAdd} />
      ) : (
        <Button
          label={isSearching ? 'Searching' : 'Done'}
          variant="tonal"
          isLoading={isSearching}
          onPress={closeScreen}
        />
      )}
    </ScreenFooter>
  );
}
