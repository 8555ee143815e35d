import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import type { Session } from '@/domain/reading/session';
import { createSessionDraft } from '@/domain/reading/session-form';
import { isFirstSession } from '@/domain/reading/session-log';

import { DraftError, type DraftErrorActions } from './draft-error';
import { DraftSummary } from './draft-summary';
import { NumberStepper } from './number-stepper';
import { PageFields } from './page-fields';
import { SessionDetailFields } from './session-detail-fields';
import type { SessionFormApi } from '../hooks/use-session-editor';

const LISTENING_STEP_MINUTES = 5;

interface SessionFormProps extends DraftErrorActions {
  book: Book;
  editedSession: Session | undefined;
  form: SessionFormApi;
  onSubmit: () => void;
  onChangeStartPage: () => void;
  onDelete: (sessionId: string) => void;
}

export function SessionForm({
  book,
  editedSession,
  form,
  onSubmit,
  onChangeStartPage,
  onDelete,
  ...errorActions
}: SessionFormProps): ReactNode {
  const { control } = form;
  const [unit, amount, minutes, date] = useWatch({
    control,
    name: ['unit', 'amount', 'minutes', 'date'],
  });
  const { errors } = useFormState({ control });
  const draft = createSessionDraft(book, { unit, amount, minutes, date }, editedSession);
  const draftProps = { book, draft, editedSession };
  const errorMessage = (errors.amount ?? errors.minutes)?.message;
  const isAudiobook = book.format === 'audio';

  return (
    <>
      <Column>
        {isAudiobook ? (
          <NumberStepper
            control={control}
            name="minutes"
            label="Minutes"
            emptyValue={0}
            step={LISTENING_STEP_MINUTES}
            onSubmit={onSubmit}
          />
        ) : (
          <PageFields
            book={book}
            draft={draft}
            unit={unit}
            form={form}
            onSubmit={onSubmit}
            onChangePageCount={errorActions.onChangePageCount}
          />
        )}
        {errorMessage === undefined ? (
          <DraftSummary {...draftProps} unit={unit} />
        ) : (
          <DraftError {...draftProps} {...errorActions} unit={unit} message={errorMessage} />
        )}
      </Column>
      <SessionDetailFields control={control} hasMinutesField={!isAudiobook} onSubmit={onSubmit} />
      <Column gap="xs">
        <Button label="Save" onPress={onSubmit} />
        {isFirstSession(book, editedSession) && !isAudiobook && (
          <Button
            label="I was already on page…"
            variant="text"
            isCompact
            onPress={onChangeStartPage}
          />
        )}
        {editedSession && (
          <Button
            label="Delete session"
            variant="destructiveText"
            isCompact
            onPress={() => onDelete(editedSession.id)}
          />
        )}
      </Column>
    </>
  );
}
