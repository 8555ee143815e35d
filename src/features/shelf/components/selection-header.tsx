import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import type { Book } from '@/domain/books/book';
import { formatNumber } from '@/domain/text/format-number';
import { useAnnouncement } from '@/hooks/use-announcement';

import { ModeHeader } from './mode-header';
import type { BookSelection } from '../hooks/use-book-selection';

interface SelectionHeaderProps {
  selection: BookSelection;
  visibleBooks: readonly Book[];
}

export function SelectionHeader({ selection, visibleBooks }: SelectionHeaderProps): ReactNode {
  const selectedCount = selection.selectedBooks.length;
  const areAllSelected = selectedCount > 0 && selectedCount === visibleBooks.length;
  const title = selectedCount === 0 ? 'Select books' : `${formatNumber(selectedCount)} selected`;
  useAnnouncement(title);
  return (
    <ModeHeader closeLabel="Stop selecting" onClose={selection.endSelection}>
      <Column isFlexible>
        <Text role="heading" variant="heading" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {title}
        </Text>
      </Column>
      <Button
        label={areAllSelected ? 'Select none' : 'Select all'}
        variant="outlined"
        isCompact
        isDisabled={visibleBooks.length === 0}
        onPress={() => selection.selectBooks(areAllSelected ? [] : visibleBooks)}
      />
    </ModeHeader>
  );
}
