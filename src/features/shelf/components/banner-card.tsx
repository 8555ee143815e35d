import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TouchableCard } from '@/components/ui/card';
import { Chevron } from '@/components/ui/chevron';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';

interface BannerCardProps extends Omit<ListRowProps, 'trailing'> {
  onPress: () => void;
}

export function BannerCard({ onPress, ...rowProps }: BannerCardProps): ReactNode {
  return (
    <TouchableCard
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onPress}
      style={styles.card}
    >
      <ListRow {...rowProps} trailing={<Chevron />} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
