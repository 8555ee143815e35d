import type { SharedFile, ShareSheet } from '@/services/share-sheet/share-sheet';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedImages: { uri: string; name: string }[] = [];
  readonly sharedTexts: string[] = [];

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }

  async shareImage(uri: string, name: string) {
    this.sharedImages.push({ uri, name });
  }

  async shareText(message: string) {
    this.sharedTexts.push(message);
  }
}
