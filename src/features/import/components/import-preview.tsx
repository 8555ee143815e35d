import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SplitColumns } from '@/components/ui/split-columns';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/text/format-number';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import type { ImportRequest } from '@/store/actions/import-actions';

import { ColumnSection } from './column-section';
import { FileCard } from './file-card';
import { FileNotices } from './file-notices';
import { QuestionSection } from './question-section';
import { SampleSection } from './sample-section';
import { ShelfSection } from './shelf-section';
import type { ImportDraft } from '../hooks/use-import-draft';
import type { PickedTable } from '../hooks/use-pick-table';

interface ImportPreviewProps {
  pickedTable: PickedTable;
  draft: ImportDraft;
  onPickFile: () => void;
  onImport: (request: ImportRequest) => void;
}

export function ImportPreview({
  pickedTable,
  draft,
  onPickFile,
  onImport,
}: ImportPreviewProps): ReactNode {
  const isTwoPane = useIsTwoPane();
  const { table, choices, analysis } = draft;
  const hasTitleColumn = table.mapping.title !== undefined;
  const missingAnswer = describeMissingAnswer(draft);

  return (
    <>
      <ScrollContent isWide={isTwoPane}>
        <SplitColumns
          left={
            <>
              <FileCard pickedTable={pickedTable} draft={draft} onPickFile={onPickFile} />
              <FileNotices table={table} />
              {hasTitleColumn && <QuestionSection draft={draft} />}
              {hasTitleColumn && <ShelfSection draft={draft} />}
            </>
          }
          right={
            <>
              {hasTitleColumn && <SampleSection table={table} choices={choices} />}
              <ColumnSection table={table} onSetColumn={draft.setColumn} />
            </>
          }
        />
      </ScrollContent>
      <ScreenFooter>
        {missingAnswer !== null && (
          <Text variant="label" color="accent" align="center">
            {missingAnswer}
          </Text>
        )}
        <Button
          label={`Import ${formatCount(table.rows.length, 'row')}`}
          icon="download-outline"
          isDisabled={missingAnswer !== null}
          onPress={() => onImport({ table, choices, tags: analysis.tags })}
        />
      </ScreenFooter>
    </>
  );
}

function describeMissingAnswer({ table, analysis, choices }: ImportDraft): string | null {
  if (table.mapping.title === undefined) return 'Choose the title column first';
  const needsDateOrder = analysis.ambiguousDate !== null && choices.dateOrder === null;
  return needsDateOrder ? 'Choose the date order first' : null;
}
