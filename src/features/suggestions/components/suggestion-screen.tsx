import type { PropsWithChildren, ReactNode } from 'react';

import { BookCover } from '@/components/books/book-cover';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Row } from '@/components/ui/stack';
import type { ProFeature } from '@/constants/pro-features';
import { ProView, useProGate } from '@/features/pro';

const PREVIEW_TITLES = ['Persuasion', 'Jane Eyre', 'Walden'];

interface SuggestionScreenProps extends PropsWithChildren {
  title: string;
  feature: ProFeature;
}

/** Mounts `children`, and so queries the catalogue, only while Pro views are open. */
export function SuggestionScreen({ title, feature, children }: SuggestionScreenProps): ReactNode {
  const { canViewPro } = useProGate();
  return (
    <Screen>
      <ScreenHeader title={title} />
      {canViewPro ? children : <LockedContent feature={feature} />}
    </Screen>
  );
}

function LockedContent({ feature }: { feature: ProFeature }): ReactNode {
  const preview = (
    <Row gap="md" justify="center">
      {PREVIEW_TITLES.map((title) => (
        <BookCover key={title} book={{ title }} width={80} />
      ))}
    </Row>
  );
  return (
    <ScrollContent>
      <EmptyState
        pose="searching"
        title="Let me sniff some out"
        message="I search your shelves and the catalogue, and one tap puts a find on your wishlist."
      >
        <ProView feature={feature} preview={preview} />
      </EmptyState>
    </ScrollContent>
  );
}
