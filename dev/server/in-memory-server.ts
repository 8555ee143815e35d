
import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import type { ShareEvents } from '@/lib/api/share-events';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { buildAxiosResponse, parseAxiosRequest, waitForTimeout } from './axios-messages';
import { AUTH_ROUTES } from './routes/auth-routes';
import { CATALOGUE_ROUTES } from './routes/catalogue-routes';
import { MEDIA_ROUTES } from './routes/media-routes';
import { SHARE_ROUTES } from './routes/share-routes';
import { buildErrorResponse, routeRequest, type ServerRequest, type ServerResponse } from './routing';
import { buildCatalogueBook, type CatalogueBookFields } from './sample-catalogue';
import { PUBLIC_BASE_URL, ServerState } from './server-state';
import { createSessionToken } from './sessions';

const ROUTES = [...CATALOGUE_ROUTES, ...AUTH_ROUTES, ...SHARE_ROUTES, ...MEDIA_ROUTES];
const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Sign in to Wi-Fi</title>';

/**
 * `unresponsive` never responds, so the client's timeout fires. The captive portals respond to every
 * request with a Wi-Fi sign-in page and the status in their name.
 */
type NetworkCondition = 'online' | 'unreachable' | 'unresponsive' | 'captivePortal200' | 'captivePortal404';

/** A stand-in for the Flask server. test/contract/ runs one suite against both. */
export class InMemoryServer {
  /** Every request that a client sent under any network condition, oldest first. */
  readonly requests: ServerRequest[] = [];
  private readonly state = new ServerState();
  private readonly queuedErrors: ServerResponse[] = [];
  private networkCondition: NetworkCondition = 'online';

  get shareEvents(): ShareEvents {
    return this.state.shareEvents;
  }

  /** Returns the production client, with this server as its axios adapter. */
  createApiClient(): ApiClient {
    return createApiClient({
      baseUrl: PUBLIC_BASE_URL,
      adapter: (config) => this.handleRequest(config),
    });
  }

  addCatalogueBooks(...books: CatalogueBookFields[]): void {
    this.state.catalogue.push(...books.map(buildCatalogueBook));
  }

  getMailedCode(email: string): string {
    const signInCode = this.state.signInCodesByEmail.get(email.toLowerCase());
    if (!signInCode) throw new Error(`No sign-in code was mailed to ${email}`);
    return signInCode.code;
  }

  /** Returns a valid token without the exchange of a mailed code. */
  createSessionToken(email: string): string {
    return createSessionToken(this.state, email.toLowerCase());
  }

  expireTokens(): void {
    this.state.emailsByToken.clear();
  }

  setNetworkCondition(condition: NetworkCondition): void {
    this.networkCondition = condition;
    this.state.shareEvents.setConnected(condition === 'online');
  }

  /** For errors that this server never produces itself, such as 429 `rate_limited`. */
  rejectNextRequest(status: number, code: string): void {
    this.queuedErrors.push(buildErrorResponse(status, code, `Rejected with ${status} ${code}`));
  }

  private async handleRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const request = parseAxiosRequest(config);
    this.requests.push(request);
    switch (this.networkCondition) {
      case 'online':
        return buildAxiosResponse(config, this.queuedErrors.shift() ?? routeRequest(ROUTES, this.state, request));
      case 'unreachable':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      case 'unresponsive':
        return waitForTimeout(config);
      case 'captivePortal200':
        return buildAxiosResponse(config, { status: 200, body: CAPTIVE_PORTAL_HTML });
      case 'captivePortal404':
        return buildAxiosResponse(config, { status: 404, body: CAPTIVE_PORTAL_HTML });
    }
  }
}
