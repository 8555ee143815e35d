import { type ReactNode, useMemo, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { VirtualList } from '@/components/ui/virtual-list';
import { listOpenLoans, listReturnedLoans } from '@/domain/books/loans';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

import { LoanCard } from '../components/loan-card';

type LoanState = 'open' | 'returned';

const EMPTY_STATES: Record<LoanState, { title: string; message: string }> = {
  open: {
    title: 'Every book is home',
    message: "When you lend one, open its journal and tap Lend. I'll remember who has it.",
  },
  returned: {
    title: 'No past loans',
    message: 'Books that have come back are listed here, with who had them and when.',
  },
};

export function LoansScreen(): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const today = useToday();
  const { books } = useFocusedLibrary();
  const [loanState, setLoanState] = useState<LoanState>('open');
  const loansByState = useMemo(
    () => ({ open: listOpenLoans(books), returned: listReturnedLoans(books) }),
    [books],
  );

  const options: ChipOption<LoanState>[] = [
    { value: 'open', label: 'Lent out', count: loansByState.open.length },
    { value: 'returned', label: 'History', count: loansByState.returned.length },
  ];
  const tabs = (
    <ChipGroup
      label="Loans"
      role="tab"
      options={options}
      value={loanState}
      onChange={setLoanState}
      isSegmented
    />
  );

  return (
    <Screen>
      <ScreenHeader title="Loans" />
      {loansByState[loanState].length === 0 ? (
        <ScrollContent isWide={isTwoPane}>
          {tabs}
          <EmptyState pose="reading" {...EMPTY_STATES[loanState]}>
            <Button
              label="Go to your shelf"
              variant="tonal"
              onPress={() => navigation.popTo('Tabs', { screen: 'Shelf' })}
            />
          </EmptyState>
        </ScrollContent>
      ) : (
        <VirtualList
          items={loansByState[loanState]}
          getKey={({ book, loan }) => `${book.id}:${loan.id}`}
          renderItem={(bookLoan) => <LoanCard {...bookLoan} today={today} />}
          header={tabs}
          columnCount={isTwoPane ? 2 : 1}
        />
      )}
    </Screen>
  );
}
