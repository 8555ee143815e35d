import type { CatalogueBook, MediaItem, SharedBook } from '@/lib/api/api-types';

import { InMemoryShareEvents } from './in-memory-share-events';
import { SAMPLE_CATALOGUE } from './sample-catalogue';

export const PUBLIC_BASE_URL = 'https://foxleaf.example.com';

export interface StoredShare {
  code: string;
  ownerEmail: string;
  shelfIds: string[];
  books: SharedBook[];
  revision: number;
  createdAt: string;
  updatedAt: string;
}

interface StoredSignInCode {
  code: string;
  expiresAtMs: number;
  attemptCount: number;
  isUsed: boolean;
}

/** An account is identified by its lowercased email address. Maps iterate oldest first. */
export class ServerState {
  readonly catalogue: CatalogueBook[] = [...SAMPLE_CATALOGUE];
  readonly signInCodesByEmail = new Map<string, StoredSignInCode>();
  readonly emailsByToken = new Map<string, string>();
  readonly sharesByCode = new Map<string, StoredShare>();
  readonly uploadsById = new Map<string, { ownerEmail: string; item: MediaItem }>();
  readonly shareEvents = new InMemoryShareEvents((code) => this.sharesByCode.has(code));

  deleteShare(code: string): void {
    this.sharesByCode.delete(code);
    this.shareEvents.emitEvent(code, 'revoked');
  }
}
