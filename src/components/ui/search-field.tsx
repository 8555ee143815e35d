import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, use, useState } from 'react';
import { TextInput } from 'react-native';

import { BORDER_WIDTH, BUTTON_HEIGHT, RADII, SPACING } from '@/constants/layout';
import { INPUT_TEXT_STYLES, MAX_FONT_SCALE } from '@/constants/typography';
import { useInputThemeProps } from '@/hooks/use-input-theme-props';
import { createThemedStyles } from '@/providers/theme-context';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { IsInSheetContext } from './sheet-context';
import { Row } from './stack';

const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Spoken by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  placeholder,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const themeProps = useInputThemeProps();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <Row gap="sm" style={[styles.field, isFocused && styles.focused]}>
      <Icon name="search" color="textMuted" />
      <Input
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        {...themeProps}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        maxLength={MAX_QUERY_LENGTH}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="text"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: BUTTON_HEIGHT - 2 * BORDER_WIDTH,
    color: colors.text,
    ...INPUT_TEXT_STYLES.search,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
