import type { ShareEvent } from '@/lib/api/share-events';
import { waitUntil } from '@test/backend/wait-until';

import { SERVERS } from './support/servers';

describe.each(SERVERS)('share events on $name', ({ client, shareEvents, createOwnedShare }) => {
  const unsubscribeFunctions: (() => void)[] = [];

  afterEach(() => {
    unsubscribeFunctions.splice(0).forEach((unsubscribe) => unsubscribe());
  });

  /** Resolves once the first event has arrived. */
  async function subscribeViewer(code: string) {
    const events: ShareEvent[] = [];
    const unsubscribe = shareEvents.subscribe(code, (event) => events.push(event));
    unsubscribeFunctions.push(unsubscribe);

    async function waitForEvents(eventCount: number) {
      await waitUntil(`${eventCount} events arrive`, () => events.length >= eventCount);
      return events;
    }

    await waitForEvents(1);
    return { events, waitForEvents, unsubscribe };
  }

  it('announces an update', async () => {
    const { token, code } = await createOwnedShare();
    const viewer = await subscribeViewer(code);

    await client.updateShare(token, code, []);

    expect(await viewer.waitForEvents(2)).toEqual(['connected', 'updated']);
  });

  it('announces a revocation', async () => {
    const { token, code } = await createOwnedShare();
    const viewer = await subscribeViewer(code);

    await client.revokeShare(token, code);

    expect(await viewer.waitForEvents(2)).toEqual(['connected', 'revoked']);
  });

  it("announces the deletion of the owner's account as a revocation", async () => {
    const { token, code } = await createOwnedShare();
    const viewer = await subscribeViewer(code);

    await client.deleteAccount(token);

    expect(await viewer.waitForEvents(2)).toEqual(['connected', 'revoked']);
  });

  it('reports an unknown code as revoked', async () => {
    const viewer = await subscribeViewer('22222222');

    expect(viewer.events).toEqual(['revoked']);
  });

  it("does not announce another share's update", async () => {
    const share = await createOwnedShare();
    const otherShare = await createOwnedShare();
    const viewer = await subscribeViewer(share.code);

    await client.updateShare(otherShare.token, otherShare.code, []);
    await client.revokeShare(share.token, share.code);

    expect(await viewer.waitForEvents(2)).toEqual(['connected', 'revoked']);
  });

  it('sends no event to a viewer that unsubscribed', async () => {
    const { token, code } = await createOwnedShare();
    const formerViewer = await subscribeViewer(code);
    const remainingViewer = await subscribeViewer(code);

    formerViewer.unsubscribe();
    await client.updateShare(token, code, []);
    await remainingViewer.waitForEvents(2);

    expect(formerViewer.events).toEqual(['connected']);
  });
});
