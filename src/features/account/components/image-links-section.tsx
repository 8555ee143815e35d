import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useRootNavigation } from '@/hooks/use-root-navigation';

export function ImageLinksSection(): ReactNode {
  const navigation = useRootNavigation();
  return (
    <Section title="Uploads">
      <ListCard>
        <TouchableRow
          icon="images"
          title="Image links"
          description="See or delete cards and recaps"
          onPress={() => navigation.navigate('UploadedImages')}
        />
      </ListCard>
    </Section>
  );
}
