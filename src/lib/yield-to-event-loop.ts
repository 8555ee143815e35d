import { AppState } from 'react-native';

/** Lets pending renders and touches run before long synchronous work continues. */
export function yieldToEventLoop(): Promise<void> {
  // Android runs no timers in the background, where there is nothing to render either.
  if (AppState.currentState === 'background') return Promise.resolve();
  return new Promise((resolve) => setTimeout(resolve, 0));
}
