import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type BookLoan, formatLoanPeriod } from '@/domain/books/loans';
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
        <BookRow
          book={book}
          trailing={<Icon name="chevron-forward" size={18} color="textMuted" />}
        />
      </Touchable>
      <Divider />
      <Row gap="md">
        <Column accessible isFlexible>
          <Text variant="bodyStrong" color={isOpen ? 'accent' : 'text'}>
            {isOpen ? 'With' : 'Returned by'} {loan.borrower}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatLoanPeriod(loan, today)}
          </Text>
        </Column>
        {isOpen && <ReturnedButton book={book} />}
      </Row>
    </Card>
  );
}
