import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

export function ExportHelpSection(): ReactNode {
  return (
    <Section title="Where to find your file">
      <ListCard>
        <ListRow
          icon="globe"
          title="On the Goodreads website"
          description="My Books › Import and export › Export Library"
        />
        <ListRow
          icon="bar-chart"
          title="In StoryGraph"
          description="Manage Account › Export StoryGraph Library"
        />
        <ListRow
          icon="grid"
          title="In any app or spreadsheet"
          description="Save a CSV file with a Title column. It's read on this phone and never uploaded."
        />
      </ListCard>
    </Section>
  );
}
