import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';

interface QuestionProps extends PropsWithChildren {
  title: string;
  hint: string;
}

/** A row of a ListCard. `children` are the controls that answer it. */
export function Question({ title, hint, children }: QuestionProps): ReactNode {
  return (
    <Column gap="md" style={styles.question}>
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: SPACING.md },
});
