import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

export function PrivacyScreen(): ReactNode {
  const { openPrivacyPolicy } = useServices();

  function showPolicy(): void {
    openPrivacyPolicy().catch(() =>
      showErrorToast("The policy didn't open", { message: 'Check that this phone has a browser.' }),
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Your data" />
      <ScrollContent>
        <EmptyState
          pose="reading"
          isCompact
          title="Your library lives on this phone"
          message="Foxleaf has no ads and no tracking. A shared shelf never includes your notes, quotes, ratings or progress."
        />
        <Section title="What leaves the phone">
          <ListCard>
            <ListRow
              icon="search"
              title="Book searches"
              description="The words, ISBN, author, genre or series being looked up go to the Foxleaf catalogue, without your account."
            />
            <ListRow
              icon="share-social"
              title="Shelves you share"
              description="Titles, authors, ISBNs and whether you own or wish for each book, until you stop sharing."
            />
            <ListRow
              icon="link"
              title="Image links you create"
              description="A card or recap is uploaded only when you choose Create link. You can delete it under Account."
            />
            <ListRow
              icon="mail"
              title="Your email address"
              description="Only if you sign in, which only sharing needs."
            />
            <ListRow
              icon="cloud-upload"
              title="Your phone's own backup"
              description="If iCloud or Google backup is on, it includes your library."
            />
          </ListCard>
        </Section>
      </ScrollContent>
      <ScreenFooter>
        <Button label="Privacy policy" icon="open-outline" variant="tonal" onPress={showPolicy} />
      </ScreenFooter>
    </Screen>
  );
}
