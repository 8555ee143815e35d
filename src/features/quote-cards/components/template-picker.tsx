import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/layout';
import { ProTag } from '@/features/pro';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { createThemedStyles } from '@/providers/theme-context';

import type { CardTemplate } from '../templates/card-template';
import { CARD_TEMPLATES } from '../templates/card-templates';

interface TemplatePickerProps {
  templateId: string;
  onChange: (templateId: string) => void;
}

export function TemplatePicker({ templateId, onChange }: TemplatePickerProps): ReactNode {
  const styles = useStyles();
  const isTwoPane = useIsTwoPane();
  const swatches = (
    <Row role="radiogroup" aria-label="Template" gap="xs" isWrapping={isTwoPane}>
      {CARD_TEMPLATES.map((template) => (
        <TemplateSwatch
          key={template.id}
          template={template}
          isSelected={template.id === templateId}
          onPress={() => onChange(template.id)}
        />
      ))}
    </Row>
  );
  if (isTwoPane) return swatches;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {swatches}
    </ScrollView>
  );
}

interface TemplateSwatchProps {
  template: CardTemplate;
  isSelected: boolean;
  onPress: () => void;
}

function TemplateSwatch({ template, isSelected, onPress }: TemplateSwatchProps): ReactNode {
  const styles = useStyles();
  const sampleStyle = {
    color: template.swatchTextColor,
    fontFamily: template.typography.fontFamily,
  };
  return (
    <Touchable
      role="radio"
      aria-label={template.name}
      aria-checked={isSelected}
      accessibilityHint={template.isPro ? 'A Pro template' : undefined}
      haptic="selection"
      onPress={onPress}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <LinearGradient colors={template.palette.background} style={styles.swatch}>
          <Text variant="heading" allowFontScaling={false} style={sampleStyle}>
            Aa
          </Text>
        </LinearGradient>
      </View>
      <Text variant="caption" color={isSelected ? 'primary' : 'textMuted'} align="center">
        {template.name}
      </Text>
      {template.isPro && <ProTag style={styles.proTag} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter },
  scrollContent: { paddingHorizontal: SPACING.lg },
  ring: {
    marginTop: SPACING.xs,
    padding: 2,
    borderWidth: 2.5,
    borderRadius: RADII.iconButton + SPACING.xs,
    borderColor: 'transparent',
  },
  selectedRing: { borderColor: colors.primary },
  swatch: {
    width: 56,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.iconButton,
  },
  proTag: { position: 'absolute', top: 0, right: 0, paddingVertical: 0 },
}));
