import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { PRO_FEATURES } from '@/constants/pro-features';
import type { ScreenProps } from '@/types/navigation';

import { PaywallFooter } from '../components/paywall-footer';
import { PaywallHero } from '../components/paywall-hero';
import { PaywallReason } from '../components/paywall-reason';
import { useProGate } from '../hooks/use-pro-gate';

export function PaywallScreen({ route }: ScreenProps<'Paywall'>): ReactNode {
  const { canCreatePro } = useProGate();
  return (
    <Screen>
      <ScreenHeader title="Foxleaf Pro" backKind="close" />
      <ScrollContent>
        <PaywallReason feature={route.params?.feature} />
        <PaywallHero isUnlocked={canCreatePro} />
        <Section title="What Pro unlocks">
          <ListCard>
            {Object.entries(PRO_FEATURES).map(([feature, rowProps]) => (
              <ListRow key={feature} {...rowProps} />
            ))}
          </ListCard>
        </Section>
        <Text variant="caption" color="textMuted" align="center">
          Your library, reading log, timer, quotes and backups are free, and nothing you save is
          ever locked.
        </Text>
      </ScrollContent>
      <PaywallFooter />
    </Screen>
  );
}
