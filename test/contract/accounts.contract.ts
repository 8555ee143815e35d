import { createUniqueEmail } from '@test/backend/unique-email';

import { buildInvalidCode } from '../builders/sharing';
import {
  INVALID_CODE,
  SHARE_NOT_FOUND,
  UNAUTHORIZED,
  VALIDATION_FAILED,
} from './support/expected-errors';
import { SERVERS } from './support/servers';

describe.each(SERVERS)('accounts on $name', ({ client, requestCode, signIn, createOwnedShare }) => {
  let email: string;

  beforeEach(() => {
    email = createUniqueEmail();
  });

  function submitWrongCodes(code: string, attemptCount: number) {
    return Promise.allSettled(
      Array.from({ length: attemptCount }, () =>
        client.verifySignInCode(email, buildInvalidCode(code)),
      ),
    );
  }

  it('exchanges the mailed code for a valid token', async () => {
    const { token } = await client.verifySignInCode(email, await requestCode(email));

    expect(await client.listShares(token)).toEqual([]);
  });

  it('rejects a malformed email address', async () => {
    await expect(client.requestSignInCode('reader')).rejects.toMatchObject(VALIDATION_FAILED);
  });

  it('rejects a code that does not have six digits', async () => {
    await expect(client.verifySignInCode(email, '123')).rejects.toMatchObject(VALIDATION_FAILED);
  });

  it('rejects a wrong code', async () => {
    const invalidCode = buildInvalidCode(await requestCode(email));

    await expect(client.verifySignInCode(email, invalidCode)).rejects.toMatchObject(INVALID_CODE);
  });

  it('gives the same error for an address that requested no code', async () => {
    await expect(client.verifySignInCode(email, '123456')).rejects.toMatchObject(INVALID_CODE);
  });

  it('accepts the correct code on the fifth attempt', async () => {
    const code = await requestCode(email);
    await submitWrongCodes(code, 4);

    expect(await client.verifySignInCode(email, code)).toEqual({ token: expect.any(String) });
  });

  it('rejects the correct code on the sixth attempt', async () => {
    const code = await requestCode(email);
    await submitWrongCodes(code, 5);

    await expect(client.verifySignInCode(email, code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('accepts a code only once', async () => {
    const code = await requestCode(email);
    await client.verifySignInCode(email, code);

    await expect(client.verifySignInCode(email, code)).rejects.toMatchObject(INVALID_CODE);
  });

  it('ignores the case of the email address', async () => {
    const { code } = await client.createShare(await signIn(email), ['wishlist']);

    const secondToken = await signIn(email.toUpperCase());

    expect(await client.listShares(secondToken)).toMatchObject([{ code }]);
  });

  it('rejects a malformed token', async () => {
    await expect(client.listShares('malformed')).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('rejects a revoked token', async () => {
    const token = await signIn();

    await client.revokeSession(token);

    await expect(client.listShares(token)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it("keeps an account's other token valid after a revocation", async () => {
    const firstToken = await signIn(email);
    const secondToken = await signIn(email);

    await client.revokeSession(firstToken);

    expect(await client.listShares(secondToken)).toEqual([]);
  });

  it('rejects the token of a deleted account', async () => {
    const token = await signIn();

    await client.deleteAccount(token);

    await expect(client.listShares(token)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it('deletes the shares of a deleted account', async () => {
    const { token, code } = await createOwnedShare();

    await client.deleteAccount(token);

    await expect(client.getSharedSnapshot(code)).rejects.toMatchObject(SHARE_NOT_FOUND);
  });
});
