import type { FilePicker } from '@/services/file-picker/file-picker';

function openFileChooser(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  }).finally(() => input.remove());
}

export function createBrowserFilePicker(): FilePicker {
  return {
    async pickFile() {
      const file = await openFileChooser();
      if (!file) return null;
      return {
        name: file.name,
        size: file.size,
        readText: async () => new TextDecoder().decode(await file.arrayBuffer()),
        readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      };
    },
  };
}
