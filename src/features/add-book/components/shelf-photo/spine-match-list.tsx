import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';

import { contentStyles } from '@/components/ui/content-styles';
import { Column } from '@/components/ui/stack';

import { CandidateSheet } from './candidate-sheet';
import { SpineMatchCard } from './spine-match-card';
import type { MatchChoice, SpineMatch } from '../../hooks/use-spine-matches';
import { ListGap } from '../list-gap';

interface SpineMatchListProps {
  header: ReactElement;
  matches: readonly SpineMatch[];
  onChoose: (title: string, choice: MatchChoice) => void;
  onEnterManually: (title: string) => void;
}

export function SpineMatchList({
  header,
  matches,
  onChoose,
  onEnterManually,
}: SpineMatchListProps): ReactNode {
  const [openMatch, setOpenMatch] = useState<SpineMatch | null>(null);
  return (
    <Column isFlexible style={contentStyles.column}>
      <FlashList
        data={matches}
        keyExtractor={(match) => match.title}
        getItemType={(match) => match.kind}
        ItemSeparatorComponent={ListGap}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        renderItem={({ item: match }) => (
          <SpineMatchCard
            match={match}
            onChoose={(choice) => onChoose(match.title, choice)}
            onShowCandidates={() => setOpenMatch(match)}
            onEnterManually={() => onEnterManually(match.title)}
          />
        )}
      />
      {openMatch?.kind === 'found' && (
        <CandidateSheet
          match={openMatch}
          onSelect={(book) => onChoose(openMatch.title, { book, isSelected: true })}
          onEnterManually={() => onEnterManually(openMatch.title)}
          onClose={() => setOpenMatch(null)}
        />
      )}
    </Column>
  );
}
