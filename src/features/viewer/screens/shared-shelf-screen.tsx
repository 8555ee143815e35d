import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { parseShareCode } from '@/domain/sharing/share-code';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import type { ScreenProps } from '@/types/navigation';

import { SharedShelf } from '../components/shared-shelf';

export function SharedShelfScreen({ route }: ScreenProps<'SharedShelf'>): ReactNode {
  const navigation = useRootNavigation();
  const code = parseShareCode(route.params.code);
  // A second deep link changes the params of the open screen.
  if (code !== null) return <SharedShelf key={code} code={code} />;

  return (
    <Screen>
      <ScreenHeader title="Shared shelf" />
      <ScrollContent>
        <EmptyState
          pose="searching"
          title="That link is incomplete"
          message="Ask for it again, or type the 8-character code."
        >
          <Button label="Enter a code" onPress={() => navigation.popTo('SharedShelves')} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
