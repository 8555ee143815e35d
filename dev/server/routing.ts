
import type { ErrorResponse } from '@/lib/api/api-types';
import type { paths } from '@/lib/api/schema';
import { ZodError } from 'zod';

import type { ServerState } from './server-state';

export interface ServerRequest {
  /** In upper case. */
  method: string;
  path: string;
  query: unknown;
  body: unknown;
  token: string | undefined;
  ifNoneMatch: string | undefined;
}

export interface ServerResponse<Body = unknown> {
  status: number;
  body?: Body;
  headers?: Record<string, string>;
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: keyof paths;
  handler: (state: ServerState, request: ServerRequest, pathParameter: string) => ServerResponse;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function routeRequest(
  routes: Route[],
  state: ServerState,
  request: ServerRequest,
): ServerResponse {
  try {
    for (const route of routes.filter(({ method }) => method === request.method)) {
      const match = new RegExp(`^${route.path.replace(/\{\w+\}/, '([^/]+)')}$`).exec(request.path);
      if (match) return route.handler(state, request, decodeURIComponent(match[1] ?? ''));
    }
    return buildErrorResponse(404, 'not_found', `No route matches ${request.path}`);
  } catch (error) {
    if (error instanceof ZodError) return buildErrorResponse(422, 'validation_failed', error.message);
    if (error instanceof HttpError) return buildErrorResponse(error.status, error.code, error.message);
    throw error;
  }
}

export function buildErrorResponse(
  status: number,
  code: string,
  message: string,
): ServerResponse<ErrorResponse> {
  return { status, body: { error: { code, message } } };
}
