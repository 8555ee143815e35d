import type { ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListCard } from '@/components/ui/list-card';
import { ListRow, TouchableRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SplitColumns } from '@/components/ui/split-columns';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { describeImportError, ImportError } from '@/domain/import/import-error';
import { OTHER_SERVICE_NAMES } from '@/domain/import/source-formats';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';

const UNREADABLE_FILE_TEXT = {
  title: "That file didn't open",
  advice: "If it's in cloud storage, download it to this phone and try again.",
};

interface ImportStartProps {
  /** Why the last file was refused. */
  error: Error | null;
  isReading: boolean;
  onPickFile: () => void;
}

export function ImportStart({ error, isReading, onPickFile }: ImportStartProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  return (
    <ScrollContent isWide={isTwoPane}>
      <SplitColumns
        left={
          <>
            <Card>
              <FoxHeading
                pose={error ? 'searching' : 'reading'}
                title="Bring your books along"
                message="Shelves, ratings, reviews and dates come too."
              />
              {error ? <RejectionNotice error={error} /> : <ServiceTags />}
              <Button
                label={error ? 'Choose another file' : 'Choose a file'}
                icon="folder-open-outline"
                isLoading={isReading}
                onPress={onPickFile}
              />
            </Card>
            <OtherSourcesSection />
          </>
        }
        right={<ExportHelpSection />}
      />
    </ScrollContent>
  );
}

function RejectionNotice({ error }: { error: Error }): ReactNode {
  const { title, advice } =
    error instanceof ImportError ? describeImportError(error) : UNREADABLE_FILE_TEXT;
  return <Notice icon="alert-circle" tone="error" title={title} message={advice} />;
}

function ServiceTags(): ReactNode {
  return (
    <Row gap="sm" isWrapping>
      {OTHER_SERVICE_NAMES.map((name) => (
        <Tag key={name} label={name} />
      ))}
    </Row>
  );
}

function OtherSourcesSection(): ReactNode {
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
          description="Everything from your old phone"
          onPress={() => navigation.navigate('Backup')}
        />
      </ListCard>
    </Section>
  );
}

function ExportHelpSection(): ReactNode {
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
