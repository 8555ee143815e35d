import { InMemoryServer } from '../in-memory-server';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

it('finds a book that was added to the catalogue', async () => {
  const server = new InMemoryServer();
  server.addCatalogueBooks({ title: 'Jane Eyre', authors: ['Charlotte Brontë'] });

  const books = await server.createApiClient().searchBooks({ q: 'bronte' });

  expect(books).toMatchObject([{ title: 'Jane Eyre' }]);
});

it('rejects a sign-in code after 10 minutes', async () => {
  const server = new InMemoryServer();
  const client = server.createApiClient();
  const email = 'reader@example.com';
  await client.requestSignInCode(email);
  jest.advanceTimersByTime(10 * 60_000);

  const verification = client.verifySignInCode(email, server.getMailedCode(email));

  await expect(verification).rejects.toMatchObject({ code: 'invalid_code' });
});

it('connects a subscriber only once the network is online', async () => {
  const server = new InMemoryServer();
  const token = server.createSessionToken('reader@example.com');
  const { code } = await server.createApiClient().createShare(token, ['wishlist']);
  const listener = jest.fn();
  server.setNetworkCondition('unreachable');
  server.shareEvents.subscribe(code, listener);

  server.setNetworkCondition('online');
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([['connected']]);
});
