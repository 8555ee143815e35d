import { z } from 'zod';

import type { Book, Note } from './book';
import type { ChangeContext } from '../change-context';
import { formatCount, formatNumber } from '../text/format-number';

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
    page: z
      .string()
      .trim()
      .regex(/^\d{0,6}$/, 'Enter the page as a whole number.')
      .transform((text) => (text === '' ? null : Number(text)))
      .refine(
        (page) => page === null || pageCount === null || page <= pageCount,
        `This book has ${formatCount(pageCount ?? 0, 'page')}.`,
      ),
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
  return { ...book, notes: book.notes.filter((note) => note.id !== noteId) };
}
