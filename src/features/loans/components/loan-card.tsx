import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { Divider } from '@/components/ui/divider';
import { RowContent } from '@/components/ui/row-content';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatLoanPeriod } from '@/domain/books/loan-labels';
import type { BookLoan } from '@/domain/books/loans';
import type { LocalDate } from '@/domain/local-date';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { ReturnedButton } from './returned-button';

export function LoanCard({ book, loan, today }: BookLoan & { today: LocalDate }): ReactNode {
  const navigation = useRootNavigation();
  const isOpen = loan.returnedAt === null;
  return (
    <Card>
      <Touchable
        aria-label={book.title}
        onPress={() => navigation.navigate('BookJournal', { bookId: book.id })}
      >
        <BookRow book={book} trailing={<Chevron />} />
      </Touchable>
      <Divider />
      <Row gap="md">
        <RowContent accessory={isOpen && <ReturnedButton book={book} />}>
          <Column accessible>
            <Text variant="bodyStrong" color={isOpen ? 'accent' : 'text'}>
              {isOpen ? 'With' : 'Returned by'} {loan.borrower}
            </Text>
            <Text variant="caption" color="textMuted">
              {formatLoanPeriod(loan, today)}
            </Text>
          </Column>
        </RowContent>
      </Row>
    </Card>
  );
}
