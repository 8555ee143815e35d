import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/providers/theme-context';

import { Icon, type IconName } from './icon';
import { Column, Row } from './stack';
import { Text } from './text';
import { type Tone, TONE_COLORS } from './tone';

interface NoticeProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
}

/** An inline message. `children` are its compact buttons. */
export function Notice({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { container, content } = TONE_COLORS[tone];
  useAnnouncement(tone === 'accent' || tone === 'error' ? title : undefined);
  return (
    <Row
      gap="md"
      align="flex-start"
      style={[styles.notice, { backgroundColor: colors[container] }]}
    >
      <Icon name={icon} size={22} color={content} />
      <Column gap="md" isFlexible>
        <Column>
          <Text variant="bodyStrong">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="textMuted">
              {message}
            </Text>
          )}
        </Column>
        {children && (
          <Row gap="sm" isWrapping>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.lg, borderRadius: RADII.button },
});
