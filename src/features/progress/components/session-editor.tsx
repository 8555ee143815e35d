import { type ReactNode, useState } from 'react';

import { createPageCountSchema, createStartPageSchema } from '@/domain/reading/page-forms';
import {
  correctCurrentPage,
  correctStartPage,
  deleteSession,
  setStartPage,
} from '@/domain/reading/session-log';
import { formatNumber } from '@/domain/text/format-number';
import type { BookTransform } from '@/store/actions/book-actions';

import { NumberForm } from './number-form';
import { SessionForm } from './session-form';
import { type SessionEditorOptions, useSessionEditor } from '../hooks/use-session-editor';

/** The session form, and the two forms that it links to. Its values persist while either is open. */
export function SessionEditor(options: SessionEditorOptions): ReactNode {
  const { book, editedSession } = options;
  const { form, submitForm, saveAndContinue, saveAndClose } = useSessionEditor(options);
  const [step, setStep] = useState<'session' | 'pageCount' | 'startPage'>('session');

  function savePageCount(pageCount: number): void {
    if (saveAndContinue((storedBook) => ({ ...storedBook, pageCount }))) setStep('session');
  }

  function saveStartPage(page: number): void {
    if (editedSession === undefined) {
      savePosition(setStartPage, page);
      return;
    }
    const isSaved = saveAndContinue(
      (storedBook) => correctStartPage(storedBook, editedSession.readThroughId, page),
      `Counting from page ${formatNumber(page)}`,
    );
    if (isSaved) setStep('session');
  }

  function savePosition(setPosition: typeof setStartPage, page: number): void {
    const transformBook: BookTransform = (storedBook, context) =>
      setPosition(storedBook, page, context);
    const summary = `Bookmark moved to page ${formatNumber(page)}`;
    // Entered minutes still need a session, so the form stays open for them.
    if (form.getValues('minutes') === '') {
      saveAndClose(summary, transformBook);
    } else if (saveAndContinue(transformBook, summary)) {
      setStep('session');
    }
  }

  switch (step) {
    case 'pageCount':
      return (
        <NumberForm
          label="Page count"
          hint={
            book.pageCount === null
              ? "To log a percentage, enter a page count. Any edition's will do."
              : 'Editions differ. Enter the last page of your copy.'
          }
          schema={createPageCountSchema(book)}
          initialValue={book.pageCount}
          onSubmit={savePageCount}
          onCancel={() => setStep('session')}
        />
      );
    case 'startPage':
      return (
        <NumberForm
          label="I was already on page"
          hint="Earlier pages won't count towards your streak or page goals."
          schema={createStartPageSchema(book, editedSession)}
          onSubmit={saveStartPage}
          onCancel={() => setStep('session')}
        />
      );
    case 'session':
      return (
        <SessionForm
          book={book}
          editedSession={editedSession}
          form={form}
          onSubmit={submitForm}
          onChangePageCount={() => setStep('pageCount')}
          onChangeStartPage={() => setStep('startPage')}
          onCorrectPage={(page) => savePosition(correctCurrentPage, page)}
          onDelete={(sessionId) =>
            saveAndClose('Session deleted', (storedBook) => deleteSession(storedBook, sessionId))
          }
        />
      );
  }
}
