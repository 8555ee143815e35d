import { type Page, test } from '@playwright/test';
import type { TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/typography';

export const LARGE_TEXT_PROJECT_NAME = 'large-text';

// react-native-web gives `dir` to each input and outermost text. `data-enlarged` prevents a repeat.
const TEXT_SELECTOR = ':is([dir="auto"], [dir="auto"] span):not([data-enlarged])';

interface Fiber {
  memoizedProps: TextProps;
  return: Fiber;
}

export function isLargeTextProject() {
  return test.info().project.name === LARGE_TEXT_PROJECT_NAME;
}

/** Imitates the largest system text size, which a browser lacks. */
export async function enlargeText(page: Page) {
  await page.locator(TEXT_SELECTOR).evaluateAll(scaleTexts, MAX_FONT_SCALE);
}

/** Runs in the page. */
function scaleTexts(texts: HTMLElement[], systemScale: number) {
  // The props that limit scaling do not reach the DOM, so they are read from React's tree.
  function getScale(text: HTMLElement) {
    const fiberKey = Object.keys(text).find((key) => key.startsWith('__reactFiber'))!;
    let fiber = (Reflect.get(text, fiberKey) as Fiber).return;
    while (!('style' in fiber.memoizedProps)) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps;
    return allowFontScaling ? (maxFontSizeMultiplier ?? systemScale) : 1;
  }

  // Nested texts come first, so that they have not yet inherited an enlarged size.
  for (const text of texts.reverse()) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const scale = getScale(text);
    if (scale === 1) continue;
    text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    text.dataset.enlarged = 'true';
  }
}
