import { createApiClient, type ApiClient } from '@/lib/api/api-client';

/** The real client, except that an upload's `uri` is read first: a browser's FormData needs a Blob. */
export function createBrowserApiClient(baseUrl: string): ApiClient {
  const client = createApiClient({ baseUrl });
  return {
    ...client,
    async uploadMedia(token, image) {
      const blob = 'uri' in image ? await (await fetch(image.uri)).blob() : image;
      return client.uploadMedia(token, blob);
    },
  };
}
