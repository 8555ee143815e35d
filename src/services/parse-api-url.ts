/** Requires HTTPS, because requests carry the session token. Removes a trailing slash. */
export function parseApiUrl(value: unknown): string {
  if (typeof value !== 'string' || !/^https:\/\/[^\s/?#][^\s?#]*$/.test(value)) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL, but is ${JSON.stringify(value)}`);
  }
  return value.replace(/\/+$/, '');
}
