import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function NoCurrentBookCard({ hasTbrBooks }: { hasTbrBooks: boolean }): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Card>
      <EmptyState
        pose="reading"
        isCompact
        title="What are you reading?"
        message="Start a book, then log your pages here or time a session."
      >
        {hasTbrBooks && (
          <Button
            label="Pick from your TBR"
            icon="shuffle"
            onPress={() => navigation.navigate('NextRead')}
          />
        )}
        <Button
          label="Add a book"
          icon="add"
          variant={hasTbrBooks ? 'tonal' : 'primary'}
          onPress={() => navigation.navigate('AddBook', { shelfId: 'reading' })}
        />
      </EmptyState>
    </Card>
  );
}
