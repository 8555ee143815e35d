import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Row } from '@/components/ui/stack';
import { Touchable } from '@/components/ui/touchable';
import { BUTTON_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { MAX_TEXT_LENGTH } from '@/domain/book-entry/book-form';
import { useInputThemeProps } from '@/hooks/use-input-theme-props';
import { createThemedStyles } from '@/providers/theme-context';

export interface SpineTitle {
  text: string;
  isSelected: boolean;
}

interface SpineTitleRowProps {
  index: number;
  value: SpineTitle;
  onChange: (value: SpineTitle) => void;
}

export function SpineTitleRow({ index, value, onChange }: SpineTitleRowProps): ReactNode {
  const styles = useStyles();
  const themeProps = useInputThemeProps();
  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-label={`Include ${value.text}`}
        aria-checked={value.isSelected}
        haptic="selection"
        onPress={() => onChange({ ...value, isSelected: !value.isSelected })}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={value.isSelected} />
      </Touchable>
      <TextInput
        aria-label={`Title ${index + 1}`}
        autoCapitalize="words"
        {...themeProps}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_TEXT_LENGTH}
        value={value.text}
        onChangeText={(text) => onChange({ text, isSelected: text.trim() !== '' })}
        style={[styles.input, !value.isSelected && styles.unselectedInput]}
      />
      <Icon name="pencil" size={16} color="outline" style={styles.editIcon} />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  checkbox: { width: MIN_TOUCH_SIZE, minHeight: BUTTON_HEIGHT, justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT,
    paddingRight: SPACING.xl,
    color: colors.text,
    fontFamily: TEXT_VARIANTS.bookTitle.fontFamily,
    fontSize: TEXT_VARIANTS.bookTitle.fontSize,
  },
  unselectedInput: { color: colors.placeholder },
  editIcon: { position: 'absolute', right: 0, pointerEvents: 'none' },
}));
