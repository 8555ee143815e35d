import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookRow } from '@/components/books/book-row';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { Book, Note } from '@/domain/books/book';
import { useBook } from '@/hooks/use-book';
import type { ScreenProps } from '@/types/navigation';

import { useNoteForm } from '../hooks/use-note-form';

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactNode {
  const { bookId, noteId } = route.params;
  const book = useBook(bookId);
  if (book === undefined) return null;
  return <NoteEditor book={book} note={book.notes.find(({ id }) => id === noteId)} />;
}

function NoteEditor({ book, note }: { book: Book; note: Note | undefined }): ReactNode {
  const { control, saveNote, removeNote } = useNoteForm(book, note);
  return (
    <Screen>
      <ScreenHeader
        title="Note"
        backKind="close"
        actions={
          note && (
            <IconButton
              icon="trash-outline"
              label="Delete note"
              variant="destructive"
              onPress={() => removeNote(note.id)}
            />
          )
        }
      />
      <ScrollContent>
        <Card>
          <BookRow book={book} />
        </Card>
        <FormTextField
          control={control}
          name="body"
          label="Your note"
          placeholder="What's on your mind?"
          hint="Only you can see your notes."
          autoFocus={note === undefined}
          multiline
          numberOfLines={7}
          style={styles.bodyField}
        />
        <FormTextField
          control={control}
          name="page"
          label="Page"
          placeholder="Optional"
          inputMode="numeric"
        />
      </ScrollContent>
      <ScreenFooter>
        <Button label="Save" onPress={saveNote} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bodyField: { minHeight: 180 },
});
