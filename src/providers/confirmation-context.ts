import { createContext, use } from 'react';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

type RequestConfirmation = (request: ConfirmationRequest) => void;

export const ConfirmationContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks the reader in a dialog before it calls `onConfirm`. */
export function useConfirmation(): RequestConfirmation {
  const requestConfirmation = use(ConfirmationContext);
  if (requestConfirmation === null) {
    throw new Error('useConfirmation requires a ConfirmationHost ancestor');
  }
  return requestConfirmation;
}
