import { z } from 'zod';

import type { Book, Note } from './book';
import { createPageFieldSchema } from './page-field';
import { recordRemovedClipping } from './removed-clippings';
import type { ChangeContext } from '../change-context';
import { formatNumber } from '../text/format-number';

const MAX_NOTE_LENGTH = 20_000;

export type NoteFields = Pick<Note, 'body' | 'page'>;
export type NoteFormValues = Record<keyof NoteFields, string>;

export function createNoteFormSchema(
  pageCount: number | null,
): z.ZodType<NoteFields, NoteFormValues> {
  return z.object({
    body: z
      .string()
      .trim()
      .min(1, 'Write your note first.')
      .max(MAX_NOTE_LENGTH, `A note holds up to ${formatNumber(MAX_NOTE_LENGTH)} characters.`),
    page: createPageFieldSchema(pageCount),
  });
}

export function addNote(book: Book, fields: NoteFields, context: ChangeContext): Book {
  const note = { id: context.createId(), ...fields, createdAt: context.now.toISOString() };
  return { ...book, notes: [...book.notes, note] };
}

export function updateNote(book: Book, noteId: string, fields: NoteFields): Book {
  const notes = book.notes.map((note) => (note.id === noteId ? { ...note, ...fields } : note));
  return { ...book, notes };
}

export function deleteNote(book: Book, noteId: string): Book {
  const sourceHash = book.notes.find((note) => note.id === noteId)?.sourceHash;
  return {
    ...recordRemovedClipping(book, sourceHash),
    notes: book.notes.filter((note) => note.id !== noteId),
  };
}
