import { generateRandomId } from './random-text';
import { HttpError, type ServerRequest } from './routing';
import type { ServerState } from './server-state';

export function createSessionToken(state: ServerState, email: string): string {
  const token = generateRandomId();
  state.emailsByToken.set(token, email);
  return token;
}

export function requireSessionEmail(state: ServerState, request: ServerRequest): string {
  const email = state.emailsByToken.get(request.token ?? '');
  if (email === undefined) {
    throw new HttpError(401, 'unauthorized', 'The token is missing, invalid, expired or revoked.');
  }
  return email;
}
