import Constants from 'expo-constants';

/**
 * Returns EXPO_PUBLIC_API_URL if it is set. Otherwise the API is on Metro's host, at Metro's port
 * plus 1. On a phone, `localhost` resolves to the phone itself.
 */
export function getDevApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL as string | undefined;
  if (configuredUrl) return configuredUrl;
  // hostUri is undefined in the browser preview, where Metro serves the page itself.
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? window.location.host}`);
  return `http://${metroUrl.hostname}:${Number(metroUrl.port) + 1}`;
}
