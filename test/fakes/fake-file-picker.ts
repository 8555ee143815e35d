import type { FilePicker, PickedFile } from '@/services/file-picker/file-picker';

/** The reader cancels until `setFile` is called. */
export class FakeFilePicker implements FilePicker {
  file: PickedFile | null = null;
  readCount = 0;

  /** `size` overrides the content's length, to simulate a large file. */
  setFile(name: string, content: string | Uint8Array, size?: number) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    const readBytes = async () => {
      this.readCount += 1;
      return new Uint8Array(bytes);
    };
    const readText = async () => new TextDecoder().decode(await readBytes());
    this.file = { name, size: size ?? bytes.length, readBytes, readText };
  }

  async pickFile() {
    return this.file;
  }
}
