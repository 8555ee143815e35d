import { MEDIA_NOT_FOUND, UNAUTHORIZED } from './support/expected-errors';
import { SERVERS } from './support/servers';

const ONE_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGP4v5QBAARLAaU/Dnq2AAAAAElFTkSuQmCC';
const IMAGE = new Blob([Buffer.from(ONE_PIXEL_PNG_BASE64, 'base64')], { type: 'image/png' });

describe.each(SERVERS)('media on $name', ({ client, signIn }) => {
  it('returns the public URL of an upload', async () => {
    expect(await client.uploadMedia(await signIn(), IMAGE)).toEqual({
      id: expect.any(String),
      url: expect.stringMatching(/^https?:\/\/.+\/images\/[\w-]{20,}\.png$/),
      width: expect.any(Number),
      height: expect.any(Number),
      createdAt: expect.any(String),
    });
  });

  it('requires a token to upload', async () => {
    await expect(client.uploadMedia('invalid', IMAGE)).rejects.toMatchObject(UNAUTHORIZED);
  });

  it("lists the account's uploads, newest first", async () => {
    const token = await signIn();
    const olderItem = await client.uploadMedia(token, IMAGE);
    const newerItem = await client.uploadMedia(token, IMAGE);

    expect(await client.listMedia(token)).toEqual([newerItem, olderItem]);
  });

  it("does not list another account's uploads", async () => {
    await client.uploadMedia(await signIn(), IMAGE);

    expect(await client.listMedia(await signIn())).toEqual([]);
  });

  it('deletes an upload', async () => {
    const token = await signIn();
    const { id } = await client.uploadMedia(token, IMAGE);

    await client.deleteMedia(token, id);

    expect(await client.listMedia(token)).toEqual([]);
  });

  it("rejects the deletion of another account's upload", async () => {
    const { id } = await client.uploadMedia(await signIn(), IMAGE);
    const otherToken = await signIn();

    await expect(client.deleteMedia(otherToken, id)).rejects.toMatchObject(MEDIA_NOT_FOUND);
  });
});
