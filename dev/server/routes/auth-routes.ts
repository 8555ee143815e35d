import { MS_PER_MINUTE } from '@/domain/local-date';
import type { SessionToken, SignInCodeRequest, VerifyCodeRequest } from '@/lib/api/api-types';
import { z } from 'zod';


import { generateRandomText } from '../random-text';
import { HttpError, type Route, type ServerRequest, type ServerResponse } from '../routing';
import type { ServerState } from '../server-state';
import { createSessionToken, requireSessionEmail } from '../sessions';

const CODE_LIFETIME_MS = 10 * MS_PER_MINUTE;
const MAX_ATTEMPT_COUNT = 5;

const emailSchema = z.email().max(254).toLowerCase();
const signInCodeSchema: z.ZodType<SignInCodeRequest> = z.strictObject({ email: emailSchema });
const verifyCodeSchema: z.ZodType<VerifyCodeRequest> = z.strictObject({
  email: emailSchema,
  code: z.string().regex(/^\d{6}$/),
});

export const AUTH_ROUTES: Route[] = [
  { method: 'POST', path: '/auth/code', handler: requestSignInCode },
  { method: 'POST', path: '/auth/verify', handler: verifySignInCode },
  { method: 'DELETE', path: '/auth/session', handler: revokeSession },
  { method: 'DELETE', path: '/account', handler: deleteAccount },
];

function requestSignInCode(state: ServerState, request: ServerRequest): ServerResponse {
  const { email } = signInCodeSchema.parse(request.body);
  state.signInCodesByEmail.set(email, {
    code: generateRandomText('0123456789', 6),
    expiresAtMs: Date.now() + CODE_LIFETIME_MS,
    attemptCount: 0,
    isUsed: false,
  });
  return { status: 204 };
}

function verifySignInCode(state: ServerState, request: ServerRequest): ServerResponse<SessionToken> {
  const { email, code } = verifyCodeSchema.parse(request.body);
  if (!consumeCode(state, email, code)) {
    throw new HttpError(401, 'invalid_code', 'The code is incorrect, expired or already used.');
  }
  return { status: 200, body: { token: createSessionToken(state, email) } };
}

function consumeCode(state: ServerState, email: string, code: string): boolean {
  const stored = state.signInCodesByEmail.get(email);
  if (!stored || stored.isUsed || stored.expiresAtMs <= Date.now()) return false;
  stored.attemptCount += 1;
  stored.isUsed = stored.attemptCount <= MAX_ATTEMPT_COUNT && stored.code === code;
  return stored.isUsed;
}

function revokeSession(state: ServerState, request: ServerRequest): ServerResponse {
  requireSessionEmail(state, request);
  state.emailsByToken.delete(request.token ?? '');
  return { status: 204 };
}

function deleteAccount(state: ServerState, request: ServerRequest): ServerResponse {
  const email = requireSessionEmail(state, request);
  for (const [code, share] of state.sharesByCode) {
    if (share.ownerEmail === email) state.deleteShare(code);
  }
  for (const [id, upload] of state.uploadsById) {
    if (upload.ownerEmail === email) state.uploadsById.delete(id);
  }
  for (const [token, tokenEmail] of state.emailsByToken) {
    if (tokenEmail === email) state.emailsByToken.delete(token);
  }
  return { status: 204 };
}
