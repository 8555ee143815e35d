import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';

import { useExportCsv } from '../hooks/use-export-file';

export function ExportSection(): ReactNode {
  const csvExport = useExportCsv();
  const shareIcon = <Icon name="share-outline" color="primary" />;
  return (
    <Section title="For other apps">
      <ListCard>
        <TouchableRow
          icon="grid"
          title="Books as CSV"
          description={
            csvExport.isExporting ? 'Preparing your file…' : "A spreadsheet with Goodreads' columns"
          }
          trailing={shareIcon}
          onPress={csvExport.startExport}
        />
      </ListCard>
    </Section>
  );
}
