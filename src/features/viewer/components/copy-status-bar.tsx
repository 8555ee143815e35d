import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowContent } from '@/components/ui/row-content';
import { Column, Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { Timestamp } from '@/domain/local-date';
import type { AvailableShelfCopy, ShelfCopy } from '@/domain/sharing/saved-shelf';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';

import { useAgeText } from '../hooks/use-age-text';
import { useCopyStatus } from '../hooks/use-copy-status';

interface CopyStatusBarProps {
  code: string;
  copy: AvailableShelfCopy;
  query: UseQueryResult<ShelfCopy>;
}

export function CopyStatusBar({ code, copy, query }: CopyStatusBarProps): ReactNode {
  const { icon, tone, text } = useCopyStatus(code, copy, query.isError);
  const refresh = useMutation({
    mutationFn: () => query.refetch({ throwOnError: true }),
    onError: (error): void => showApiErrorToast(error, () => refresh.mutate()),
  });

  return (
    <Row gap="sm">
      <RowContent
        accessory={
          <Button
            label="Refresh"
            icon="refresh"
            variant="text"
            isCompact
            isLoading={refresh.isPending}
            onPress={() => refresh.mutate()}
            style={styles.button}
          />
        }
      >
        <Column gap="xs" align="flex-start" style={styles.status}>
          <Tag icon={icon} tone={tone} label={text} style={styles.tag} />
          {copy.updatedAt !== undefined && <LastChangeText updatedAt={copy.updatedAt} />}
        </Column>
      </RowContent>
    </Row>
  );
}

function LastChangeText({ updatedAt }: { updatedAt: Timestamp }): ReactNode {
  const ageText = useAgeText(updatedAt);
  return (
    <Text variant="caption" color="textMuted">
      List last changed {ageText}
    </Text>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: SPACING.xs },
  tag: { maxWidth: '100%' },
  button: { paddingHorizontal: SPACING.xs },
});
