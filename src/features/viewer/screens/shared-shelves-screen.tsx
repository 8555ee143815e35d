import type { ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';

import { SavedShelfRow } from '../components/saved-shelf-row';
import { ShareCodeForm } from '../components/share-code-form';
import { useSavedShelves } from '../hooks/use-saved-shelves';

export function SharedShelvesScreen(): ReactNode {
  const savedShelves = useSavedShelves();
  const hasSavedShelves = savedShelves.length > 0;
  return (
    <Screen>
      <ScreenHeader title="Shared shelves" />
      <ScrollContent>
        <FoxHeading
          pose="searching"
          title="Find the right gift"
          message="See what they own and wish for. No account needed."
        />
        {hasSavedShelves && (
          <Section title="Saved on this phone">
            <ListCard>
              {savedShelves.map((shelf) => (
                <SavedShelfRow key={shelf.code} shelf={shelf} />
              ))}
            </ListCard>
          </Section>
        )}
        <ShareCodeForm />
        {!hasSavedShelves && (
          <ListCard>
            <ListRow
              icon="barcode-outline"
              title="Scan before you buy"
              description="One barcode tells you whether they already have the book."
            />
            <ListRow
              icon="cloud-offline"
              title="Works with no signal"
              description="Open a shelf once and it stays on this phone."
            />
          </ListCard>
        )}
      </ScrollContent>
    </Screen>
  );
}
