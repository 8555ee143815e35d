import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './file-picker';

export function createExpoFilePicker(): FilePicker {
  return {
    async pickFile() {
      // Android providers disagree on a CSV's MIME type, so a filter would disable valid files.
      const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
      const asset = assets?.[0];
      if (!asset) return null;
      const file = new File(asset.uri);
      return {
        name: asset.name,
        size: file.size,
        // On iOS, file.text() throws on invalid UTF-8.
        readText: async () => new TextDecoder().decode(await file.bytes()),
        readBytes: () => file.bytes(),
      };
    },
  };
}
