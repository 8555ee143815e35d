import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function OtherSourcesSection(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Section title="Something else?">
      <ListCard>
        <TouchableRow
          icon="chatbox-ellipses"
          title="Kindle highlights"
          description="Turn your clippings into quotes"
          onPress={() => navigation.navigate('KindleImport')}
        />
        <TouchableRow
          icon="archive"
          title="A Foxleaf backup"
          description="The library on your old phone"
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
    </Section>
  );
}
