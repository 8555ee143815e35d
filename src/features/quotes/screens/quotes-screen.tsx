import { type ReactNode, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FloatingButton } from '@/components/ui/floating-button';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { QuoteBrowser } from '../components/quote-browser';
import { QuotesHeader } from '../components/quotes-header';

export function QuotesScreen(): ReactNode {
  const navigation = useRootNavigation();
  const { books } = useFocusedLibrary();
  const quotedBooks = useMemo(() => books.filter((book) => book.quotes.length > 0), [books]);
  const quoteCount = quotedBooks.reduce((sum, book) => sum + book.quotes.length, 0);

  return (
    <Screen>
      <QuotesHeader quoteCount={quoteCount} />
      {quoteCount === 0 ? (
        <NoQuotes hasBooks={books.length > 0} />
      ) : (
        <>
          <QuoteBrowser books={quotedBooks} />
          <FloatingButton
            label="Add quote"
            icon="add"
            onPress={() => navigation.navigate('QuoteEditor')}
          />
        </>
      )}
    </Screen>
  );
}

function NoQuotes({ hasBooks }: { hasBooks: boolean }): ReactNode {
  const navigation = useRootNavigation();
  return (
    <ScrollContent>
      <EmptyState
        pose="reading"
        title="Keep the lines you love"
        message="Save a passage as you read, then turn it into a card to share."
      >
        {hasBooks ? (
          <Button label="Add quote" icon="add" onPress={() => navigation.navigate('QuoteEditor')} />
        ) : (
          <Button
            label="Add a book first"
            icon="add"
            onPress={() => navigation.navigate('AddBook')}
          />
        )}
        <Button
          label="Import Kindle highlights"
          icon="download-outline"
          variant="tonal"
          onPress={() => navigation.navigate('KindleImport')}
        />
      </EmptyState>
    </ScrollContent>
  );
}
