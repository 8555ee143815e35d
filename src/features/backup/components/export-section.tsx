import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useExportMarkdown } from '@/features/quotes';

import { useExportCsv } from '../hooks/use-export-file';

export function ExportSection(): ReactNode {
  const csvExport = useExportCsv();
  const exportMarkdown = useExportMarkdown();
  const shareIcon = <Icon name="share-outline" color="primary" />;
  return (
    <Section title="For other apps">
      <ListCard>
        <TouchableRow
          icon="grid"
          title="Books as CSV"
          description={csvExport.isExporting ? 'Preparing your file…' : "With Goodreads' columns"}
          trailing={shareIcon}
          onPress={csvExport.startExport}
        />
        <TouchableRow
          icon="document-text"
          title="Quotes and notes"
          description="As a Markdown file"
          trailing={shareIcon}
          onPress={() => exportMarkdown()}
        />
      </ListCard>
    </Section>
  );
}
