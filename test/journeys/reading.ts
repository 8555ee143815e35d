import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import { renderApp, type RenderOptions } from '../render-app';
import { fillField, pressButton } from '../user-actions';

/** Launches the app on the Log tab. `readBook` returns the first stored book. */
export async function renderLogTab(options: RenderOptions = {}) {
  const preferences = { ...DEFAULT_PREFERENCES, ...options.preferences, lastTab: 'Log' as const };
  const app = await renderApp({ ...options, preferences });
  return { ...app, readBook: () => app.readLibrary().books[0] };
}

export async function openLogProgress() {
  await pressButton('Log progress: Salt Roads');
}

export async function savePage(page: number) {
  await fillField('Page reached', String(page));
  await pressButton('Save');
}

export async function logPage(page: number) {
  await openLogProgress();
  await savePage(page);
}

export async function openTimer() {
  await pressButton('Timer: Salt Roads');
}

export async function stopTimerAtPage(page: number) {
  await pressButton('Stop');
  await savePage(page);
}
