import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ChipGroup } from '@/components/ui/chip-group';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import { formatCount } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { type ImportResult, undoImport } from '@/store/actions/import-actions';
import { attemptWrite } from '@/store/attempt-write';

import { IssueCard } from './issue-card';
import { SummaryHeader } from './summary-header';
import { ISSUE_KIND_NAMES, ISSUE_KINDS } from '../issue-kinds';

interface ImportSummaryProps {
  result: ImportResult;
  onReturnToPreview: () => void;
}

export function ImportSummary({ result, onReturnToPreview }: ImportSummaryProps): ReactNode {
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const kindOptions = ISSUE_KIND_NAMES.filter((kind) => result[kind].length > 0).map((kind) => ({
    value: kind,
    label: ISSUE_KINDS[kind].label,
    count: result[kind].length,
  }));
  const [selectedKind, setSelectedKind] = useState(kindOptions[0]?.value ?? 'failures');
  const addedCount = result.addedBookIds.length;

  function removeImportedBooks(): void {
    undoImport(store, result);
    showSuccessToast('Import undone', { message: `${formatCount(addedCount, 'book')} removed.` });
    onReturnToPreview();
  }

  return (
    <>
      <VirtualList
        items={result[selectedKind]}
        getKey={({ rowNumber, column, cause }) => `${rowNumber} ${column} ${cause}`}
        renderItem={(issue) => <IssueCard issue={issue} tone={ISSUE_KINDS[selectedKind].tone} />}
        header={
          <>
            <SummaryHeader result={result} onRetry={onReturnToPreview} />
            {kindOptions.length > 0 && (
              <Section title="Row by row">
                <ChipGroup
                  label="Rows"
                  role="tab"
                  options={kindOptions}
                  value={selectedKind}
                  onChange={setSelectedKind}
                />
                <Text variant="caption" color="textMuted">
                  {ISSUE_KINDS[selectedKind].explanation}
                </Text>
              </Section>
            )}
          </>
        }
      />
      <ScreenFooter>
        <Row gap="sm">
          {addedCount > 0 && (
            <Button
              label="Undo"
              icon="arrow-undo-outline"
              variant="tonal"
              onPress={() => attemptWrite(removeImportedBooks)}
            />
          )}
          <Button
            label="Go to my shelf"
            isFlexible
            onPress={() => navigation.popTo('Tabs', { screen: 'Shelf' })}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}
