import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { SHADOWS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useDeleteBooks } from '@/hooks/use-delete-books';

import { ChangeBooksSheet } from './change-books-sheet';
import { ShelveBooksSheet } from './shelve-books-sheet';
import type { BookSelection } from '../hooks/use-book-selection';
import { useBulkEdit } from '../hooks/use-bulk-edit';

export function SelectionBar({ selection }: { selection: BookSelection }): ReactNode {
  const { selectedBooks, endSelection } = selection;
  const requestDeletion = useDeleteBooks();
  const applyEdit = useBulkEdit(selectedBooks, endSelection);
  const [openSheet, setOpenSheet] = useState<'shelve' | 'change' | null>(null);
  const isDisabled = selectedBooks.length === 0;
  const buttonProps = { variant: 'tonal', isCompact: true, isFlexible: true, isDisabled } as const;
  const sheetProps = {
    books: selectedBooks,
    onApply: applyEdit,
    onClose: () => setOpenSheet(null),
  };

  return (
    <>
      <Card style={styles.bar}>
        <Button
          {...buttonProps}
          label="Shelve"
          icon="albums"
          onPress={() => setOpenSheet('shelve')}
        />
        <Button
          {...buttonProps}
          label="Change"
          icon="create"
          onPress={() => setOpenSheet('change')}
        />
        <IconButton
          icon="trash"
          label="Delete selected books"
          variant="destructive"
          isDisabled={isDisabled}
          onPress={() => requestDeletion(selectedBooks, endSelection)}
        />
      </Card>
      {openSheet === 'shelve' && <ShelveBooksSheet {...sheetProps} />}
      {openSheet === 'change' && <ChangeBooksSheet {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    bottom: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    boxShadow: SHADOWS.floating,
  },
});
