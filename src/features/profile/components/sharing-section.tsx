import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { findOpenLoan } from '@/domain/books/loans';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { LibraryState } from '@/store/library-state';

export function SharingSection({
  books,
  shareLinks,
}: Pick<LibraryState, 'books' | 'shareLinks'>): ReactNode {
  const navigation = useRootNavigation();
  const linkCount = shareLinks.filter((link) => !link.revoked).length;
  const loanCount = books.filter(findOpenLoan).length;
  return (
    <Section title="Sharing">
      <ListCard>
        <TouchableRow
          icon="share-social"
          title="Share a shelf"
          description={
            linkCount === 0
              ? 'Help people pick the right gift'
              : formatCount(linkCount, 'active link')
          }
          onPress={() => navigation.navigate('ShareShelf')}
        />
        <TouchableRow
          icon="gift"
          title="View a shared shelf"
          description="Check a book before you buy it"
          onPress={() => navigation.navigate('SharedShelves')}
        />
        <TouchableRow
          icon="people"
          title="Loans"
          description={
            loanCount === 0
              ? 'Every book is home'
              : `${formatCount(loanCount, 'book is', 'books are')} out`
          }
          onPress={() => navigation.navigate('Loans')}
        />
        <TouchableRow
          icon="person-circle"
          title="Account"
          description="Needed only for sharing"
          onPress={() => navigation.navigate('Account')}
        />
      </ListCard>
    </Section>
  );
}
