import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BookRowSkeleton } from '@/components/books/book-row-skeleton';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/layout';
import { formatAuthors } from '@/domain/books/book-labels';

import type { MatchChoice, SpineMatch } from '../../hooks/use-spine-matches';
import { LOOKUP_FAILURE_TITLES } from '../../lookup-failure-titles';
import { CatalogueBookRow } from '../catalogue-book-row';
import { InLibraryTag } from '../in-library-tag';

interface SpineMatchCardProps {
  match: SpineMatch;
  onChoose: (choice: MatchChoice) => void;
  onShowCandidates: () => void;
  onEnterManually: () => void;
}

export function SpineMatchCard({
  match,
  onChoose,
  onShowCandidates,
  onEnterManually,
}: SpineMatchCardProps): ReactNode {
  if (match.kind === 'loading') {
    return (
      <Card accessible role="progressbar" aria-label={`Searching for ${match.title}`}>
        <BookRowSkeleton />
      </Card>
    );
  }
  if (match.kind !== 'found') {
    return (
      <UnmatchedCard
        title={match.title}
        reason={match.kind === 'missing' ? LOOKUP_FAILURE_TITLES.missing : 'Not searched yet'}
        onEnterManually={onEnterManually}
      />
    );
  }

  const { book, isSelected, title } = match;
  return (
    <Card>
      {match.isInLibrary ? (
        <CatalogueBookRow book={book} accessory={<InLibraryTag />} />
      ) : (
        <Touchable
          role="checkbox"
          aria-label={`${book.title} by ${formatAuthors(book.authors)}`}
          aria-checked={isSelected}
          haptic="selection"
          onPress={() => onChoose({ book, isSelected: !isSelected })}
        >
          <CatalogueBookRow book={book} trailing={<SelectionMark isSelected={isSelected} />} />
        </Touchable>
      )}
      <Column style={styles.footer}>
        <Divider />
        <Row gap="sm">
          <Column isFlexible>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              From “{title}”
            </Text>
          </Column>
          <Button
            label="Change"
            accessibilityLabel={`Change the match for ${title}`}
            variant="text"
            isCompact
            onPress={onShowCandidates}
            style={styles.changeButton}
          />
        </Row>
      </Column>
    </Card>
  );
}

interface UnmatchedCardProps {
  title: string;
  reason: string;
  onEnterManually: () => void;
}

function UnmatchedCard({ title, reason, onEnterManually }: UnmatchedCardProps): ReactNode {
  return (
    <ListCard>
      <ListRow
        title={title}
        description={reason}
        accessory={
          <Button
            label="Add details"
            accessibilityLabel={`Add details for ${title}`}
            variant="tonal"
            isCompact
            onPress={onEnterManually}
          />
        }
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  footer: { marginBottom: -SPACING.md },
  changeButton: { marginRight: -SPACING.md },
});
