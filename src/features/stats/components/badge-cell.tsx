import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BadgeMedal } from '@/components/badges/badge-medal';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BADGE_RULES, type BadgeCode } from '@/constants/badges';
import { SPACING } from '@/constants/layout';
import type { BadgeFinish } from '@/domain/badges/badge';
import { formatBadgeAmount } from '@/domain/badges/badge-labels';
import { formatNumber } from '@/domain/text/format-number';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useRootNavigation } from '@/hooks/use-root-navigation';

interface BadgeCellProps {
  code: BadgeCode;
  /** Undefined for a locked badge. */
  finish?: BadgeFinish;
  /** The books, pages or days toward a locked badge. */
  progress?: number;
}

export function BadgeCell({ code, finish, progress = 0 }: BadgeCellProps): ReactNode {
  const navigation = useRootNavigation();
  const isTwoPane = useIsTwoPane();
  const { name, metric, target } = BADGE_RULES[code];
  const isLocked = finish === undefined;
  const progressText = `${formatNumber(progress)} of ${formatNumber(target)}`;
  const statusText = isLocked ? `locked, ${progressText}` : `earned, ${finish} finish`;
  return (
    <Touchable
      aria-label={`${name}, ${statusText}`}
      onPress={() => navigation.navigate('Badge', { code })}
      style={[styles.cell, isTwoPane && styles.singleRowCell]}
    >
      <BadgeMedal code={code} finish={finish} isLocked={isLocked} size={isTwoPane ? 88 : 72} />
      <Text variant="footnote" align="center">
        {metric === 'streakDays' ? formatBadgeAmount(code, target) : name}
      </Text>
      {isLocked && (
        <>
          <View aria-hidden style={styles.progressBar}>
            <ProgressBar label={name} fraction={progress / target} />
          </View>
          <Text variant="footnote" color="textMuted" align="center">
            {progressText}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { width: '25%', alignItems: 'center', gap: SPACING.xs },
  singleRowCell: { width: '14.2%' },
  progressBar: { width: 56 },
});
