import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { PRO_FEATURES, type ProFeature } from '@/constants/pro-features';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { useProGate } from '../hooks/use-pro-gate';

interface ProViewProps extends PropsWithChildren {
  feature: ProFeature;
  /** A decorative placeholder for `children`. */
  preview?: ReactNode;
}

/** Shows `children` while Pro views are open, and otherwise a preview with an upgrade prompt. */
export function ProView({ feature, preview, children }: ProViewProps): ReactNode {
  const navigation = useRootNavigation();
  const { canViewPro } = useProGate();
  if (canViewPro) return children;

  const { title, description, icon } = PRO_FEATURES[feature];
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone="accent" />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </Column>
      </Row>
      {preview && <View aria-hidden>{preview}</View>}
      <Button
        label="Unlock with Pro"
        accessibilityLabel={`Unlock with Pro: ${title}`}
        icon="lock-open"
        variant="tonal"
        isCompact
        onPress={() => navigation.navigate('Paywall', { feature })}
      />
    </Card>
  );
}
