import type { SharedBook } from '@/lib/api/api-types';

import {
  NOT_SHARE_OWNER,
  SHARE_LIMIT_REACHED,
  SHARE_NOT_FOUND,
  UNAUTHORIZED,
  VALIDATION_FAILED,
} from './support/expected-errors';
import { SERVERS } from './support/servers';

const WISHLIST_BOOK: SharedBook = {
  title: 'Salt Roads',
  authors: ['N. Okoye'],
  isbn13: '9780000000017',
  status: 'wishlist',
};
const OWNED_BOOK: SharedBook = { title: '雪国', authors: [], isbn13: null, status: 'owned' };
const TIMESTAMP = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/);

describe.each(SERVERS)('shares on $name', ({ client, signIn, createOwnedShare }) => {
  async function getEtag(code: string) {
    const result = await client.getSharedSnapshot(code);
    return result.isModified ? result.etag : undefined;
  }

  it('creates a code of eight characters without look-alikes', async () => {
    const { code } = await createOwnedShare();

    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
  });

  it('creates a link that ends with the code', async () => {
    const { code, url } = await createOwnedShare();

    expect(new URL(url).pathname).toBe(`/s/${code}`);
  });

  it('requires a token to create a share', async () => {
    await expect(client.createShare('invalid', ['wishlist'])).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('rejects a share without shelves', async () => {
    await expect(client.createShare(await signIn(), [])).rejects.toMatchObject(VALIDATION_FAILED);
  });

  it("rejects an account's 21st share", async () => {
    const token = await signIn();
    await Promise.all(Array.from({ length: 20 }, () => client.createShare(token, ['tbr'])));

    await expect(client.createShare(token, ['tbr'])).rejects.toMatchObject(SHARE_LIMIT_REACHED);
  });

  it('starts with an empty snapshot', async () => {
    const { code } = await createOwnedShare();

    expect(await client.getSharedSnapshot(code)).toMatchObject({ snapshot: { books: [] } });
  });

  it('serves exactly the uploaded books to a viewer', async () => {
    const { token, code } = await createOwnedShare();
    const books = [WISHLIST_BOOK, OWNED_BOOK];

    await client.updateShare(token, code, books);

    expect(await client.getSharedSnapshot(code)).toEqual({
      isModified: true,
      etag: expect.any(String),
      snapshot: { code, books, updatedAt: TIMESTAMP },
    });
  });

  it('ignores case, spaces and hyphens in a code', async () => {
    const { code } = await createOwnedShare();
    const typedCode = `${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase();

    expect(await client.getSharedSnapshot(typedCode)).toMatchObject({ snapshot: { code } });
  });

  it.each([
    ['a rating', { rating: 5 }],
    ['quotes', { quotes: ['A private line'] }],
    ['a reading status', { status: 'reading' }],
    ['an empty title', { title: '' }],
    ['a malformed ISBN', { isbn13: '12345' }],
  ])('rejects a book with %s', async (_description, fields) => {
    const { token, code } = await createOwnedShare();
    const books = [{ ...WISHLIST_BOOK, ...fields } as SharedBook];

    await expect(client.updateShare(token, code, books)).rejects.toMatchObject(VALIDATION_FAILED);
  });

  it('rejects a snapshot above 20,000 books', async () => {
    const { token, code } = await createOwnedShare();
    const books = Array.from({ length: 20_001 }, () => OWNED_BOOK);

    await expect(client.updateShare(token, code, books)).rejects.toMatchObject(VALIDATION_FAILED);
  });

  it('sends no snapshot for the current ETag', async () => {
    const { code } = await createOwnedShare();
    const etag = await getEtag(code);

    expect(await client.getSharedSnapshot(code, etag)).toEqual({ isModified: false });
  });

  it('sends the snapshot for an outdated ETag', async () => {
    const { token, code } = await createOwnedShare();
    const etag = await getEtag(code);

    await client.updateShare(token, code, [OWNED_BOOK]);

    expect(await client.getSharedSnapshot(code, etag)).toMatchObject({
      snapshot: { books: [OWNED_BOOK] },
    });
  });

  it("lists the account's shares, newest first", async () => {
    const { token, ...olderShare } = await createOwnedShare();
    const newerShare = await client.createShare(token, ['tbr']);
    await client.updateShare(token, olderShare.code, [WISHLIST_BOOK]);
    const timestamps = { createdAt: TIMESTAMP, updatedAt: TIMESTAMP };

    expect(await client.listShares(token)).toEqual([
      { ...newerShare, ...timestamps, shelfIds: ['tbr'], bookCount: 0 },
      { ...olderShare, ...timestamps, shelfIds: ['wishlist'], bookCount: 1 },
    ]);
  });

  it("does not list another account's shares", async () => {
    await createOwnedShare();

    expect(await client.listShares(await signIn())).toEqual([]);
  });

  it('rejects an update from another account', async () => {
    const { code } = await createOwnedShare();
    const otherToken = await signIn();

    await expect(client.updateShare(otherToken, code, [])).rejects.toMatchObject(NOT_SHARE_OWNER);
  });

  it('rejects a revocation from another account', async () => {
    const { code } = await createOwnedShare();
    const otherToken = await signIn();

    await expect(client.revokeShare(otherToken, code)).rejects.toMatchObject(NOT_SHARE_OWNER);
  });

  it('stops serving a revoked share', async () => {
    const { token, code } = await createOwnedShare();

    await client.revokeShare(token, code);

    await expect(client.getSharedSnapshot(code)).rejects.toMatchObject(SHARE_NOT_FOUND);
  });

  it('does not restore a revoked share on update', async () => {
    const { token, code } = await createOwnedShare();
    await client.revokeShare(token, code);

    await expect(client.updateShare(token, code, [])).rejects.toMatchObject(SHARE_NOT_FOUND);
  });

  it.each(['22222222', 'not a code?'])('treats the unknown code %j as revoked', async (code) => {
    await expect(client.getSharedSnapshot(code)).rejects.toMatchObject(SHARE_NOT_FOUND);
  });
});
