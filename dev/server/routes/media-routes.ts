import type { MediaItem } from '@/lib/api/api-types';

import { generateRandomId } from '../random-text';
import { HttpError, type Route, type ServerRequest, type ServerResponse } from '../routing';
import { PUBLIC_BASE_URL, type ServerState } from '../server-state';
import { requireSessionEmail } from '../sessions';

// The in-memory server cannot read a phone's files, so it reports one size for every upload.
const IMAGE_SIZE = { width: 1080, height: 1080 };

export const MEDIA_ROUTES: Route[] = [
  { method: 'POST', path: '/media', handler: uploadMedia },
  { method: 'GET', path: '/media', handler: listMedia },
  { method: 'DELETE', path: '/media/{id}', handler: deleteMedia },
];

function uploadMedia(state: ServerState, request: ServerRequest): ServerResponse<MediaItem> {
  const ownerEmail = requireSessionEmail(state, request);
  const item = {
    ...IMAGE_SIZE,
    id: generateRandomId(),
    url: `${PUBLIC_BASE_URL}/images/${generateRandomId()}.png`,
    createdAt: new Date().toISOString(),
  };
  state.uploadsById.set(item.id, { ownerEmail, item });
  return { status: 201, body: item };
}

function listMedia(state: ServerState, request: ServerRequest): ServerResponse<MediaItem[]> {
  const email = requireSessionEmail(state, request);
  const uploads = [...state.uploadsById.values()].filter((upload) => upload.ownerEmail === email);
  return { status: 200, body: uploads.map((upload) => upload.item).reverse() };
}

function deleteMedia(state: ServerState, request: ServerRequest, id: string): ServerResponse {
  const email = requireSessionEmail(state, request);
  if (state.uploadsById.get(id)?.ownerEmail !== email) {
    throw new HttpError(404, 'media_not_found', 'The account has no image with this ID.');
  }
  state.uploadsById.delete(id);
  return { status: 204 };
}
