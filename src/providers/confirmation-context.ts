import { createContext, use } from 'react';

import type { ColorScheme } from '@/constants/colors';

import { useColorScheme } from './theme-context';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

/** `colorScheme` is that of the requesting screen, which can differ from the app's. */
export interface ThemedConfirmationRequest extends ConfirmationRequest {
  colorScheme: ColorScheme;
}

export const ConfirmationContext = createContext<
  ((request: ThemedConfirmationRequest) => void) | null
>(null);

/** Returns a function that asks the reader in a dialog before it calls `onConfirm`. */
export function useConfirmation(): (request: ConfirmationRequest) => void {
  const colorScheme = useColorScheme();
  const showDialog = use(ConfirmationContext);
  if (showDialog === null) throw new Error('useConfirmation requires a ConfirmationHost ancestor');
  return (request) => showDialog({ ...request, colorScheme });
}
