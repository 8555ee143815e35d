import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TabHeader } from '@/components/ui/tab-header';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { PendingIsbnsCard } from './pending-isbns-card';

export function EmptyLibrary(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Screen>
      <TabHeader overline="Welcome to Foxleaf" title="Shelf" isWide />
      <ScrollContent>
        <PendingIsbnsCard />
        <EmptyState
          pose="reading"
          title="Add your first book"
          message="Scan a barcode, search by title, or bring your whole library with you."
        >
          <Button label="Add" icon="add" onPress={() => navigation.navigate('AddBook')} />
          <Button
            label="Import from another app"
            icon="download-outline"
            variant="tonal"
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            label="I have a share code"
            variant="text"
            onPress={() => navigation.navigate('SharedShelves')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
