import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm } from 'react-hook-form';

import type { Book, Note } from '@/domain/books/book';
import {
  addNote,
  createNoteFormSchema,
  deleteNote,
  type NoteFields,
  type NoteFormValues,
  updateNote,
} from '@/domain/books/notes';
import { getDefaultPageText, getPageLimit } from '@/domain/books/page-field';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { updateBook } from '@/store/actions/book-actions';
import { showUndoToast } from '@/store/show-undo-toast';

interface NoteForm {
  control: Control<NoteFormValues, unknown, NoteFields>;
  saveNote: () => void;
  removeNote: (noteId: string) => void;
}

/** Edits `note`, or adds one when it is undefined. */
export function useNoteForm(book: Book, note: Note | undefined): NoteForm {
  const store = useLibraryStore();
  const { control, handleSubmit, formState } = useForm<NoteFormValues, unknown, NoteFields>({
    resolver: zodResolver(createNoteFormSchema(getPageLimit(book, note?.page))),
    defaultValues: getDefaultValues(book, note),
  });
  const saveAndClose = useSaveAndClose(formState.isDirty);

  function saveFields(fields: NoteFields): void {
    saveAndClose(() => {
      updateBook(store, book.id, (storedBook, context) =>
        note === undefined
          ? addNote(storedBook, fields, context)
          : updateNote(storedBook, note.id, fields),
      );
      showSuccessToast('Note saved');
    });
  }

  function removeNote(noteId: string): void {
    saveAndClose(() => {
      const change = updateBook(store, book.id, (storedBook) => deleteNote(storedBook, noteId));
      showUndoToast(store, change, 'Note deleted');
    });
  }

  return { control, saveNote: () => void handleSubmit(saveFields)(), removeNote };
}

function getDefaultValues(book: Book, note: Note | undefined): NoteFormValues {
  if (note !== undefined) return { body: note.body, page: String(note.page ?? '') };
  return { body: '', page: getDefaultPageText(book) };
}
