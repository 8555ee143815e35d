import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { RowContent } from '@/components/ui/row-content';
import { Row } from '@/components/ui/stack';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/text/format-number';

import type { ImportDraft } from '../hooks/use-import-draft';
import type { PickedTable } from '../hooks/use-pick-table';

interface FileCardProps {
  pickedTable: PickedTable;
  draft: ImportDraft;
  onPickFile: () => void;
}

export function FileCard({ pickedTable, draft, onPickFile }: FileCardProps): ReactNode {
  const { format, rows } = draft.table;
  const isHeaderUncertain = pickedTable.table.mapping.title === undefined;
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="document-text" />
        <RowContent
          accessory={
            <Button
              label="Change"
              accessibilityLabel="Change file"
              variant="tonal"
              isCompact
              onPress={onPickFile}
            />
          }
        >
          <Text role="heading" variant="heading">
            {format.name}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {formatCount(rows.length, 'row')} · {pickedTable.fileName}
          </Text>
        </RowContent>
      </Row>
      {isHeaderUncertain && (
        <SwitchRow
          title="The first row is a book"
          description="For a file without column names"
          isOn={draft.isFirstRowBook}
          onChange={draft.setIsFirstRowBook}
        />
      )}
    </Card>
  );
}
