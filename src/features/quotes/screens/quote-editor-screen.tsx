import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { findDefaultQuoteBook } from '@/domain/quotes/book-choices';
import type { QuoteEntry } from '@/domain/quotes/quote-list';
import { useProGate } from '@/features/pro';
import { useLibraryStore } from '@/providers/library-provider';
import { type LibraryState, selectBook } from '@/store/library-state';
import type { RootRoutes, ScreenProps } from '@/types/navigation';

import { QuoteFormFields } from '../components/quote-form-fields';
import { QuotePhotoStep } from '../components/quote-photo-step';
import { useQuoteForm } from '../hooks/use-quote-form';

export function QuoteEditorScreen({ route }: ScreenProps<'QuoteEditor'>): ReactNode {
  const store = useLibraryStore();
  const { requirePro } = useProGate();
  const [initialEntry] = useState(() => selectInitialEntry(store.getState(), route.params));
  const form = useQuoteForm(initialEntry);
  const [isPhotoStep, setIsPhotoStep] = useState(false);

  if (isPhotoStep) {
    return (
      <Screen>
        <QuotePhotoStep onText={form.appendPhotoText} onClose={() => setIsPhotoStep(false)} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={initialEntry.quote ? 'Edit quote' : 'Add quote'} backKind="close" />
      <QuoteFormFields
        form={form}
        onPhotograph={() => requirePro('quotePhoto', () => setIsPhotoStep(true))}
      />
      <ScreenFooter>
        <Button label="Save" onPress={form.saveQuote} />
      </ScreenFooter>
    </Screen>
  );
}

function selectInitialEntry(
  state: LibraryState,
  params: RootRoutes['QuoteEditor'],
): Partial<QuoteEntry> {
  const bookId = params?.bookId ?? state.timer?.bookId;
  const book = bookId === undefined ? findDefaultQuoteBook(state.books) : selectBook(state, bookId);
  return { book, quote: book?.quotes.find(({ id }) => id === params?.quoteId) };
}
