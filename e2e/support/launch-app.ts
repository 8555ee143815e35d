import type { Page } from '@playwright/test';

import { MAX_FONT_SCALE } from '@/constants/typography';
import type { LibrarySeed } from '@dev/sample-library/library-seed';
import { createSampleLibrary } from '@dev/sample-library/sample-library';
import type { PreviewSettings } from '@dev/stand-ins/preview-settings';
import { NOW } from '@test/builders/change-context';

import { isLargeTextProject } from './large-text';

export const SAMPLE_LIBRARY = createSampleLibrary(NOW);

interface LaunchOptions {
  /** The records to store before the first launch. */
  library?: LibrarySeed;
  settings?: Partial<PreviewSettings>;
  /** Where the page's clock starts. Null keeps the real time, which the server also has. */
  now?: Date | null;
  path?: string;
}

/** Opens the app in the browser preview. `page.reload()` then restarts it on the same storage. */
export async function launchApp(
  page: Page,
  { library = {}, settings, now = NOW, path = '/' }: LaunchOptions = {},
) {
  if (now !== null) await page.clock.setSystemTime(now);
  await page.addInitScript(
    (items) => {
      for (const [key, value] of Object.entries(items)) {
        if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
      }
    },
    {
      'preview.devMenu': 'hidden',
      'preview.fontScale': `${isLargeTextProject() ? MAX_FONT_SCALE : 1}`,
      'preview.library': JSON.stringify(library),
      ...settings,
    },
  );
  await page.goto(path);
}
