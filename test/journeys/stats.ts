import { DEFAULT_PREFERENCES } from '@/domain/preferences';

import { renderApp, type RenderOptions } from '../render-app';
import { fillField, pressButton } from '../user-actions';

export function renderStatsTab(options: RenderOptions = {}) {
  return renderApp({ ...options, preferences: { ...DEFAULT_PREFERENCES, lastTab: 'Stats' } });
}

export async function renderGoalsScreen(options: RenderOptions = {}) {
  const app = await renderStatsTab(options);
  await pressButton('Goals');
  return app;
}

export async function saveGoalTarget(target: number) {
  await fillField(/^How many/, String(target));
  await pressButton('Save goal');
}
