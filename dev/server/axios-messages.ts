import { AxiosError, CanceledError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import type { ServerRequest, ServerResponse } from './routing';

export function parseAxiosRequest(config: InternalAxiosRequestConfig<unknown>): ServerRequest {
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: config.url ?? '/',
    query: config.params,
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: getHeader(config, 'Authorization')?.replace('Bearer ', ''),
    ifNoneMatch: getHeader(config, 'If-None-Match'),
  };
}

export function buildAxiosResponse(
  config: InternalAxiosRequestConfig,
  { status, body = '', headers = {} }: ServerResponse,
): AxiosResponse<string> {
  // Serialized, so that the client never holds a reference to the server's state.
  const data = typeof body === 'string' ? body : JSON.stringify(body);
  return { config, status, statusText: '', headers, data };
}

/** In axios it is the adapter that enforces `config.timeout` and `config.signal`. */
export function waitForTimeout(config: InternalAxiosRequestConfig): Promise<never> {
  return new Promise((_resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new AxiosError(`timeout of ${config.timeout}ms exceeded`, AxiosError.ETIMEDOUT));
    }, config.timeout);
    config.signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

function getHeader(config: InternalAxiosRequestConfig, name: string): string | undefined {
  const value = config.headers.get(name);
  return typeof value === 'string' ? value : undefined;
}
