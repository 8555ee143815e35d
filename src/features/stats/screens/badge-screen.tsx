import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { BADGE_RULES } from '@/constants/badges';
import { describeBadgeRule } from '@/domain/badges/badge-labels';
import { getTimestampDate } from '@/domain/local-date';
import { formatShortDate } from '@/domain/text/format-date';
import { useToday } from '@/hooks/use-today';
import { useLibrary } from '@/providers/library-provider';
import type { ScreenProps } from '@/types/navigation';

import { BadgeFinishPicker } from '../components/badge-finish-picker';
import { BadgeHero } from '../components/badge-hero';
import { BadgeProgressCard } from '../components/badge-progress-card';

export function BadgeScreen({ route }: ScreenProps<'Badge'>): ReactNode {
  const { code } = route.params;
  const today = useToday();
  const badge = useLibrary((state) => state.badges.find((earned) => earned.code === code));
  return (
    <Screen>
      <ScreenHeader title="Badge" />
      <ScrollContent>
        <Column gap="md" align="center" justify="center" style={styles.summary}>
          <BadgeHero code={code} finish={badge?.finish} />
          <Column>
            <Text role="heading" variant="title" align="center">
              {BADGE_RULES[code].name}
            </Text>
            <Text color="textMuted" align="center">
              {describeBadgeRule(code)}
            </Text>
          </Column>
          {badge ? (
            <Tag
              icon="checkmark-circle"
              label={`Earned ${formatShortDate(getTimestampDate(badge.earnedAt), today)}`}
            />
          ) : (
            <Tag icon="lock-closed" label="Not earned yet" tone="neutral" />
          )}
        </Column>
        {badge ? (
          <BadgeFinishPicker badge={badge} />
        ) : (
          <BadgeProgressCard code={code} today={today} />
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
});
