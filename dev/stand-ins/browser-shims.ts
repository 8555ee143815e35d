import { Appearance, Dimensions, TextInput } from 'react-native';

import { getPreviewSetting } from './preview-settings';

/**
 * A covered screen keeps its layout on a phone, but has `display: none` in a browser, where
 * FlashList then measures each row as 0 pixels high and mounts all of them.
 */
function keepCoveredScreensLaidOut(): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }`);
  document.adoptedStyleSheets = [styleSheet];
}

/** react-native-web always reports a `fontScale` of 1. */
function applyFontScaleSetting(): void {
  const fontScale = Number(getPreviewSetting('preview.fontScale') ?? 1);
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}

/** A browser scrolls a clipping container to reveal a focused field, which displaces a sheet. */
function resetClippedScroll({ target }: Event): void {
  if (target instanceof HTMLElement && getComputedStyle(target).overflowY === 'hidden') {
    target.scrollTop = 0;
  }
}

/** Adds the React Native behaviour that the app relies on and react-native-web lacks. */
export function installBrowserShims(): void {
  keepCoveredScreensLaidOut();
  applyFontScaleSetting();
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
  Appearance.setColorScheme = (colorScheme) => {
    document.documentElement.style.colorScheme =
      colorScheme === 'unspecified' ? 'light dark' : colorScheme;
  };
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
}
