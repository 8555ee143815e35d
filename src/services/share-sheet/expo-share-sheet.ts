import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { truncateText } from '@/domain/text/code-points';

import type { ShareSheet } from './share-sheet';

// File systems allow 255 bytes, and a code point takes up to 4.
const MAX_STEM_LENGTH = 60;

/** `name` can hold a book title, which must not act as a path or a URI. */
function sanitizeFileName(name: string): string {
  const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? '';
  const stem = name.slice(0, name.length - extension.length);
  const safeStem = stem.replace(/[^\p{L}\p{M}\p{N} _-]+/gu, '-');
  return truncateText(safeStem, MAX_STEM_LENGTH) + extension;
}

// The receiving app may read the file after the sheet closes, so deletion is left to the system.
function prepareCacheFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  return new File(directory, sanitizeFileName(name));
}

export function createExpoShareSheet(): ShareSheet {
  return {
    async shareFile({ name, mimeType, content }) {
      const file = prepareCacheFile(name);
      file.create({ overwrite: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
    async shareImage(uri, name) {
      const file = prepareCacheFile(name);
      await new File(uri).copy(file, { overwrite: true });
      await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    },
    async shareText(message) {
      await Share.share({ message });
    },
  };
}
