import type { Clipboard } from '@/services/clipboard/clipboard';

export class FakeClipboard implements Clipboard {
  text = '';

  async getText() {
    return this.text;
  }

  async setText(text: string) {
    this.text = text;
  }
}
