import { showErrorToast, showSuccessToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';

interface TextSharing {
  sendText: (text: string) => void;
  copyText: (text: string, confirmation: string) => void;
}

/** The share sheet and the clipboard, with their outcome shown to the reader. */
export function useTextSharing(): TextSharing {
  const { clipboard, shareSheet } = useServices();
  return {
    sendText: (text) => {
      shareSheet.shareText(text).catch(() => showErrorToast("Sharing didn't open"));
    },
    copyText: (text, confirmation) => {
      clipboard.setText(text).then(
        () => showSuccessToast(confirmation),
        () => showErrorToast("That didn't copy"),
      );
    },
  };
}
