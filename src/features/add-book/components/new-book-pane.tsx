import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { Column } from '@/components/ui/stack';
import type { BookDraft } from '@/domain/book-entry/book-fields';

import { LOOKUP_FAILURE_TITLES } from '../lookup-failure-titles';
import { DuplicateSheet } from './duplicate-sheet';
import { BookForm } from './form/book-form';
import type { NewBookForm } from '../hooks/use-new-book-form';

interface NewBookPaneProps {
  form: NewBookForm;
  draft: BookDraft | null;
  isSingleColumn?: boolean;
}

/** The form for a new book, with its duplicate warning. */
export function NewBookPane({ form, draft, isSingleColumn }: NewBookPaneProps): ReactNode {
  return (
    <Column isFlexible>
      <BookForm
        // Remounting for another draft resets the scroll position and applies `shouldFocusTitle`.
        key={draft?.isbn13 ?? draft?.title}
        control={form.control}
        onSubmit={form.submitForm}
        shouldFocusTitle={draft !== null && draft.title === undefined}
        isSingleColumn={isSingleColumn}
        notice={
          draft?.isMissingFromCatalogue && (
            <Notice
              icon="information-circle"
              tone="primary"
              title={LOOKUP_FAILURE_TITLES.missing}
              message="The ISBN is filled in. All it needs is a title."
            />
          )
        }
      />
      {form.duplicateWarning && <DuplicateSheet {...form.duplicateWarning} />}
    </Column>
  );
}
