import { type ReactNode, useState } from 'react';

import { VirtualList } from '@/components/ui/virtual-list';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { CandidateSheet } from './candidate-sheet';
import { SpineMatchCard } from './spine-match-card';
import type { MatchChoice, SpineMatch } from '../../hooks/use-spine-matches';

interface SpineMatchListProps {
  header: ReactNode;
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
  const isTwoPane = useIsTwoPane();
  const [openMatch, setOpenMatch] = useState<SpineMatch | null>(null);
  return (
    <>
      <VirtualList
        items={matches}
        getKey={(match) => match.title}
        columnCount={isTwoPane ? 2 : 1}
        header={header}
        renderItem={(match) => (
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
    </>
  );
}
