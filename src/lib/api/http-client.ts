import axios, {
  AxiosError,
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosResponse,
} from 'axios';

import { ApiError } from './api-error';
import type { ErrorResponse } from './api-types';

const REQUEST_TIMEOUT_MS = 10_000;

export interface HttpClientOptions {
  baseUrl: string;
  adapter?: AxiosAdapter;
}

/** The instance resolves for every HTTP status. Pass each response to a function below. */
export function createHttpClient({ baseUrl, adapter }: HttpClientOptions): AxiosInstance {
  const httpClient = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: () => true,
  });
  httpClient.interceptors.response.use(null, throwTransportError);
  return httpClient;
}

/** Returns the JSON object of a successful response, which must contain `requiredKey`. */
export function readObjectBody<Body>(response: AxiosResponse, requiredKey: keyof Body): Body {
  const body: unknown = response.data;
  if (!isSuccessful(response) || !isObject(body) || !(requiredKey in body)) {
    throw createResponseError(response);
  }
  return body as Body;
}

export function readArrayBody<Item>(response: AxiosResponse): Item[] {
  if (!isSuccessful(response) || !Array.isArray(response.data)) throw createResponseError(response);
  return response.data as Item[];
}

/** Requires exactly 204, because a captive portal responds to any request with 200. */
export function assertNoContent(response: AxiosResponse): void {
  if (response.status !== 204) throw createResponseError(response);
}

// The AxiosError is not kept as the cause, because its config contains the session token.
function throwTransportError(error: unknown): never {
  if (!isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;
  throw new ApiError(
    error.code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
    error.message,
  );
}

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
  if (status >= 400 && isErrorResponse(data)) {
    return new ApiError('rejected', data.error.message, { status, code: data.error.code });
  }
  return new ApiError('invalidResponse', `Response with status ${status} is not from the API`);
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return isObject(body) && isObject(body.error) && typeof body.error.code === 'string';
}

function isSuccessful({ status }: AxiosResponse): boolean {
  return status >= 200 && status < 300;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}
