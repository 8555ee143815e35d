import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ComponentProps, type ReactNode, type Ref, use } from 'react';
import { StyleSheet, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { BORDER_WIDTH, RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useColors, useColorScheme } from '@/providers/theme-context';

import { FieldError } from './field-error';
import { IsInSheetContext } from './sheet-context';
import { Column } from './stack';
import { Text } from './text';

export interface TextFieldProps extends Omit<TextInputProps, 'error' | 'label' | 'ref' | 'theme'> {
  label: string;
  errorMessage?: string;
  /** Shown below the field while it has no error. */
  hint?: string;
  /** Takes the free width of its row. */
  isFlexible?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  errorMessage,
  hint,
  isFlexible,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const isInSheet = use(IsInSheetContext);
  const sheetProps = isInSheet ? { render: renderSheetInput } : {};
  const hasError = errorMessage !== undefined;
  return (
    <Column gap="xs" isFlexible={isFlexible}>
      <Text aria-hidden variant="label" color="textMuted">
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={hasError}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        // A sheet has the field's own background colour.
        outlineColor={isInSheet ? colors.outline : colors.border}
        outlineStyle={styles.outline}
        placeholderTextColor={colors.placeholder}
        contentStyle={inputProps.multiline && styles.multilineContent}
        {...sheetProps}
        {...inputProps}
        style={[{ backgroundColor: colors.surface }, style]}
      />
      {hasError && <FieldError message={errorMessage} />}
      {!hasError && hint !== undefined && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

function renderSheetInput(inputProps: object): ReactNode {
  return <BottomSheetTextInput {...(inputProps as ComponentProps<typeof BottomSheetTextInput>)} />;
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADII.iconButton, borderWidth: BORDER_WIDTH },
  multilineContent: {
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
