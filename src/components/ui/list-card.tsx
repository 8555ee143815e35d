import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Card } from './card';
import { Divider } from './divider';

/** A card with a divider between its children. For a short list only: it is not virtualized. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.xs },
});
