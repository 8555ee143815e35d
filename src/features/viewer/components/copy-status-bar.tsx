import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { SPACING } from '@/constants/layout';
import type { AvailableShelfCopy, ShelfCopy } from '@/domain/sharing/saved-shelf';
import { showApiErrorToast } from '@/lib/api/show-api-error-toast';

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
    <Row gap="sm" justify="space-between">
      <Tag icon={icon} tone={tone} label={text} style={styles.tag} />
      <Button
        label="Refresh"
        icon="refresh"
        variant="text"
        isCompact
        isLoading={refresh.isPending}
        onPress={() => refresh.mutate()}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1 },
  button: { paddingHorizontal: SPACING.xs },
});
