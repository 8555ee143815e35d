import type { SharedFile, ShareSheet } from '@/services/share-sheet/share-sheet';

function downloadUri(uri: string, name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
  return Promise.resolve();
}

function downloadFile({ name, mimeType, content }: SharedFile): Promise<void> {
  return downloadUri(URL.createObjectURL(new Blob([content.slice()], { type: mimeType })), name);
}

/** Downloads whatever is shared. A text message arrives as message.txt. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    shareFile: downloadFile,
    shareImage: downloadUri,
    shareText: (content) => downloadFile({ name: 'message.txt', mimeType: 'text/plain', content }),
  };
}
