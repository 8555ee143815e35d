import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function EmptyStats(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Card>
      <EmptyState
        pose="reading"
        isCompact
        title="It starts with one page"
        message="Log some reading or finish a book, and your totals and streak appear here."
      >
        <Button
          label="Log some reading"
          icon="bookmark"
          variant="tonal"
          onPress={() => navigation.navigate('Tabs', { screen: 'Log' })}
        />
      </EmptyState>
    </Card>
  );
}
