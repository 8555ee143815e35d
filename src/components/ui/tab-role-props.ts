import { type AccessibilityProps, Platform } from 'react-native';

export function getTabRoleProps(isSelected: boolean): AccessibilityProps {
  return {
    role: 'tab',
    'aria-selected': isSelected,
    // VoiceOver has no trait for this role, and would read the label as plain text.
    accessibilityHint: Platform.OS === 'ios' ? 'Tab' : undefined,
  };
}
