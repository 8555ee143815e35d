import type { ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { UNREADABLE_FILE_TEXT } from '@/constants/storage-texts';
import { ImportError } from '@/domain/import/import-error';
import { describeImportError } from '@/domain/import/import-error-texts';
import { OTHER_SERVICE_NAMES } from '@/domain/import/source-formats';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';

import { ExportHelpSection } from './export-help-section';
import { OtherSourcesSection } from './other-sources-section';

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
  const { title, message } =
    error instanceof ImportError ? describeImportError(error) : UNREADABLE_FILE_TEXT;
  return <Notice icon="alert-circle" tone="error" title={title} message={message} />;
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
