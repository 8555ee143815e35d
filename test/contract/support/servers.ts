import { createApiClient, type ApiClient } from '@/lib/api/api-client';
import { createSocketShareEvents, type ShareEvents } from '@/lib/api/share-events';
import { InMemoryServer } from '@dev/server/in-memory-server';
import { FlaskBackend } from '@test/backend/flask-backend';
import { CONTRACT_API_PORT } from '@test/backend/ports';
import { createUniqueEmail } from '@test/backend/unique-email';

interface Connection {
  client: ApiClient;
  shareEvents: ShareEvents;
  readMailedCode: (email: string) => Promise<string>;
}

function createContractServer(name: string, { client, shareEvents, readMailedCode }: Connection) {
  async function requestCode(email: string) {
    await client.requestSignInCode(email);
    return readMailedCode(email);
  }

  async function signIn(email = createUniqueEmail()) {
    const { token } = await client.verifySignInCode(email, await requestCode(email));
    return token;
  }

  async function createOwnedShare() {
    const token = await signIn();
    return { token, ...(await client.createShare(token, ['wishlist'])) };
  }

  return { name, client, shareEvents, requestCode, signIn, createOwnedShare };
}

const inMemoryServer = new InMemoryServer();
const flaskBackend = new FlaskBackend(CONTRACT_API_PORT);

export const SERVERS = [
  createContractServer('in-memory server', {
    client: inMemoryServer.createApiClient(),
    shareEvents: inMemoryServer.shareEvents,
    readMailedCode: async (email) => inMemoryServer.getMailedCode(email),
  }),
  createContractServer('Flask', {
    client: createApiClient({ baseUrl: flaskBackend.baseUrl }),
    shareEvents: createSocketShareEvents(flaskBackend.baseUrl),
    readMailedCode: (email) => flaskBackend.readMailedCode(email),
  }),
];
