import type { AxiosRequestConfig } from 'axios';

import type {
  BookSearchQuery,
  CatalogueBook,
  CreatedShare,
  CreateShareRequest,
  MediaItem,
  SessionToken,
  SharedBook,
  SharedSnapshot,
  ShareSummary,
  SignInCodeRequest,
  UpdateShareRequest,
  VerifyCodeRequest,
} from './api-types';
import {
  assertNoContent,
  createHttpClient,
  readArrayBody,
  readObjectBody,
  type HttpClientOptions,
} from './http-client';

// On Android a timeout covers the whole request, even while its body is still being sent.
const UPLOAD_TIMEOUT_MS = 60_000;

/** The file descriptor that React Native's FormData streams from `uri`. */
export interface ImageFile {
  uri: string;
  name: string;
  type: 'image/png' | 'image/jpeg';
}

export type SnapshotResult =
  { isModified: true; snapshot: SharedSnapshot; etag: string | undefined } | { isModified: false };

/** Every method rejects with an ApiError, except that an aborted search rejects with axios's own. */
export interface ApiClient {
  searchBooks: (query: BookSearchQuery, signal?: AbortSignal) => Promise<CatalogueBook[]>;

  requestSignInCode: (email: string) => Promise<void>;
  verifySignInCode: (email: string, code: string) => Promise<SessionToken>;
  revokeSession: (token: string) => Promise<void>;
  deleteAccount: (token: string) => Promise<void>;

  createShare: (token: string, shelfIds: string[]) => Promise<CreatedShare>;
  listShares: (token: string) => Promise<ShareSummary[]>;
  updateShare: (token: string, code: string, books: SharedBook[]) => Promise<ShareSummary>;
  revokeShare: (token: string, code: string) => Promise<void>;
  /** With the `etag` of a cached snapshot, an unchanged snapshot is not downloaded again. */
  getSharedSnapshot: (code: string, etag?: string) => Promise<SnapshotResult>;

  /** `image` is a Blob in Node and in browsers, whose FormData cannot read an ImageFile's `uri`. */
  uploadMedia: (token: string, image: ImageFile | Blob) => Promise<MediaItem>;
  listMedia: (token: string) => Promise<MediaItem[]>;
  deleteMedia: (token: string, id: string) => Promise<void>;
}

export function createApiClient(options: HttpClientOptions): ApiClient {
  const http = createHttpClient(options);

  return {
    async searchBooks(query, signal) {
      return readArrayBody(await http.get('/books/search', { params: query, signal }));
    },

    async requestSignInCode(email) {
      const body: SignInCodeRequest = { email };
      assertNoContent(await http.post('/auth/code', body));
    },
    async verifySignInCode(email, code) {
      const body: VerifyCodeRequest = { email, code };
      return readObjectBody<SessionToken>(await http.post('/auth/verify', body), 'token');
    },
    async revokeSession(token) {
      assertNoContent(await http.delete('/auth/session', buildAuthConfig(token)));
    },
    async deleteAccount(token) {
      assertNoContent(await http.delete('/account', buildAuthConfig(token)));
    },

    async createShare(token, shelfIds) {
      const body: CreateShareRequest = { shelfIds };
      const response = await http.post('/shares', body, buildAuthConfig(token));
      return readObjectBody<CreatedShare>(response, 'url');
    },
    async listShares(token) {
      return readArrayBody(await http.get('/shares', buildAuthConfig(token)));
    },
    async updateShare(token, code, books) {
      const body: UpdateShareRequest = { books };
      const response = await http.put(buildSharePath(code), body, buildAuthConfig(token));
      return readObjectBody<ShareSummary>(response, 'bookCount');
    },
    async revokeShare(token, code) {
      assertNoContent(await http.delete(buildSharePath(code), buildAuthConfig(token)));
    },
    async getSharedSnapshot(code, etag) {
      const response = await http.get(buildSharePath(code), { headers: { 'If-None-Match': etag } });
      if (response.status === 304) return { isModified: false };
      return {
        isModified: true,
        snapshot: readObjectBody<SharedSnapshot>(response, 'books'),
        etag: response.headers.etag as string | undefined,
      };
    },

    async uploadMedia(token, image) {
      const body = new FormData();
      // The DOM typings of FormData lack React Native's file descriptor.
      body.append('file', image as Blob);
      const config = { ...buildAuthConfig(token), timeout: UPLOAD_TIMEOUT_MS };
      const response = await http.post('/media', body, config);
      return readObjectBody<MediaItem>(response, 'url');
    },
    async listMedia(token) {
      return readArrayBody(await http.get('/media', buildAuthConfig(token)));
    },
    async deleteMedia(token, id) {
      const path = `/media/${encodeURIComponent(id)}`;
      assertNoContent(await http.delete(path, buildAuthConfig(token)));
    },
  };
}

function buildAuthConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

function buildSharePath(code: string): string {
  return `/shares/${encodeURIComponent(code)}`;
}
