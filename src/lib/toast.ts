import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { playHaptic } from './haptics';

const VISIBILITY_MS = 3500;
const ACTION_VISIBILITY_MS = 7000;

export type ToastKind = 'success' | 'error' | 'info';

export interface ToastOptions {
  message?: string;
  /** A button such as Undo or Retry. Pressing it hides the toast. */
  action?: { label: string; onPress: () => void };
}

export function showSuccessToast(title: string, options: ToastOptions = {}): void {
  playHaptic('success');
  showToast('success', title, options);
}

export function showErrorToast(title: string, options: ToastOptions = {}): void {
  playHaptic('error');
  showToast('error', title, options);
}

export function showInfoToast(title: string, options: ToastOptions = {}): void {
  showToast('info', title, options);
}

function showToast(kind: ToastKind, title: string, options: ToastOptions): void {
  const isError = kind === 'error';
  AccessibilityInfo.announceForAccessibility(`${title}. ${options.message ?? ''}`);
  Toast.show({
    type: kind,
    text1: title,
    props: options,
    // After an error the keyboard may still cover the bottom of the screen.
    position: isError ? 'top' : 'bottom',
    visibilityTime: isError || options.action ? ACTION_VISIBILITY_MS : VISIBILITY_MS,
  });
}
