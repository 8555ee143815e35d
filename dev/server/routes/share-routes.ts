import type {
  CreatedShare,
  CreateShareRequest,
  SharedSnapshot,
  ShareSummary,
  UpdateShareRequest,
} from '@/lib/api/api-types';
import { z } from 'zod';


import { generateRandomText } from '../random-text';
import { HttpError, type Route, type ServerRequest, type ServerResponse } from '../routing';
import { PUBLIC_BASE_URL, type ServerState, type StoredShare } from '../server-state';
import { requireSessionEmail } from '../sessions';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;
const MAX_SHARES_PER_ACCOUNT = 20;

const sharedBookSchema = z.strictObject({
  title: z.string().min(1).max(1000),
  authors: z.array(z.string().max(500)).max(100),
  isbn13: z.string().regex(/^97[89]\d{10}$/).nullable().default(null),
  status: z.enum(['owned', 'wishlist']),
});
const createShareSchema: z.ZodType<CreateShareRequest> = z.strictObject({
  shelfIds: z.array(z.string().min(1).max(64)).min(1).max(500),
});
const updateShareSchema: z.ZodType<UpdateShareRequest> = z.strictObject({
  books: z.array(sharedBookSchema).max(20_000),
});

export const SHARE_ROUTES: Route[] = [
  { method: 'POST', path: '/shares', handler: createShare },
  { method: 'GET', path: '/shares', handler: listShares },
  { method: 'PUT', path: '/shares/{code}', handler: updateShare },
  { method: 'DELETE', path: '/shares/{code}', handler: revokeShare },
  { method: 'GET', path: '/shares/{code}', handler: getSharedSnapshot },
];

function createShare(state: ServerState, request: ServerRequest): ServerResponse<CreatedShare> {
  const ownerEmail = requireSessionEmail(state, request);
  const { shelfIds } = createShareSchema.parse(request.body);
  if (findOwnShares(state, ownerEmail).length >= MAX_SHARES_PER_ACCOUNT) {
    const message = `An account can have ${MAX_SHARES_PER_ACCOUNT} share links.`;
    throw new HttpError(409, 'share_limit_reached', message);
  }
  const code = generateRandomText(CODE_ALPHABET, CODE_LENGTH);
  const createdAt = new Date().toISOString();
  state.sharesByCode.set(code, { code, ownerEmail, shelfIds, books: [], revision: 0, createdAt, updatedAt: createdAt });
  return { status: 201, body: { code, url: buildShareUrl(code) } };
}

function listShares(state: ServerState, request: ServerRequest): ServerResponse<ShareSummary[]> {
  const shares = findOwnShares(state, requireSessionEmail(state, request));
  return { status: 200, body: shares.map(summarizeShare).reverse() };
}

function updateShare(state: ServerState, request: ServerRequest, code: string): ServerResponse<ShareSummary> {
  const email = requireSessionEmail(state, request);
  const { books } = updateShareSchema.parse(request.body);
  const share = requireOwnShare(state, email, code);
  share.books = books;
  share.revision += 1;
  share.updatedAt = new Date().toISOString();
  state.shareEvents.emitEvent(share.code, 'updated');
  return { status: 200, body: summarizeShare(share) };
}

function revokeShare(state: ServerState, request: ServerRequest, code: string): ServerResponse {
  const share = requireOwnShare(state, requireSessionEmail(state, request), code);
  state.deleteShare(share.code);
  return { status: 204 };
}

function getSharedSnapshot(state: ServerState, request: ServerRequest, typedCode: string): ServerResponse<SharedSnapshot> {
  const { code, books, updatedAt, revision } = requireShare(state, typedCode);
  const headers = { etag: `W/"${code}-${revision}"` };
  if (request.ifNoneMatch === headers.etag) return { status: 304, headers };
  return { status: 200, headers, body: { code, books, updatedAt } };
}

function requireShare(state: ServerState, code: string): StoredShare {
  const share = state.sharesByCode.get(code.toUpperCase().replace(/[ -]/g, ''));
  if (!share) throw new HttpError(404, 'share_not_found', 'This shelf is no longer shared.');
  return share;
}

function requireOwnShare(state: ServerState, email: string, code: string): StoredShare {
  const share = requireShare(state, code);
  if (share.ownerEmail !== email) {
    throw new HttpError(403, 'not_share_owner', 'This share link belongs to another account.');
  }
  return share;
}

function findOwnShares(state: ServerState, email: string): StoredShare[] {
  return [...state.sharesByCode.values()].filter((share) => share.ownerEmail === email);
}

function summarizeShare({ code, shelfIds, books, createdAt, updatedAt }: StoredShare): ShareSummary {
  return { code, url: buildShareUrl(code), shelfIds, bookCount: books.length, createdAt, updatedAt };
}

function buildShareUrl(code: string): string {
  return `${PUBLIC_BASE_URL}/s/${code}`;
}
