import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ListCard } from '@/components/ui/list-card';
import { ListRow, TouchableRow } from '@/components/ui/list-row';
import { RowContent } from '@/components/ui/row-content';
import { Row } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import { formatLoanPeriod } from '@/domain/books/loan-labels';
import { deleteLoan, findOpenLoan, listReturnedLoans } from '@/domain/books/loans';
import { useBookUpdate } from '@/hooks/use-book-update';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

import { ReturnedButton } from './returned-button';

/** A book's open loan, or the button that starts one, above its earlier loans. */
export function LoanSection({ book }: { book: Book }): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();
  const { applyUndoableUpdate } = useBookUpdate(book.id);
  const openLoan = findOpenLoan(book);

  function showLoanForm(): void {
    navigation.navigate('LendBook', { bookId: book.id });
  }

  function removeLoan(loanId: string): void {
    applyUndoableUpdate('Loan removed', (storedBook) => deleteLoan(storedBook, loanId));
  }

  return (
    <ListCard>
      {openLoan === undefined ? (
        <ListRow
          icon="people"
          title="Loan"
          description="On your shelf"
          trailing={<Button label="Lend" variant="text" isCompact onPress={showLoanForm} />}
        />
      ) : (
        <Row gap="sm">
          <RowContent accessory={<ReturnedButton book={book} />}>
            <TouchableRow
              icon="people"
              tone="accent"
              title={`Lent to ${openLoan.borrower}`}
              description={formatLoanPeriod(openLoan, today)}
              trailing={null}
              onPress={showLoanForm}
            />
          </RowContent>
        </Row>
      )}
      {listReturnedLoans([book]).map(({ loan }) => (
        <ListRow
          key={loan.id}
          icon="time"
          tone="neutral"
          title={loan.borrower}
          description={formatLoanPeriod(loan, today)}
          trailing={
            <IconButton
              icon="close"
              label={`Remove the loan to ${loan.borrower}`}
              variant="text"
              onPress={() => removeLoan(loan.id)}
            />
          }
        />
      ))}
    </ListCard>
  );
}
