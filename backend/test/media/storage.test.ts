import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { HeadlessMember } from '../../headless/HeadlessMember.ts';
import { canRunS3, startLocalS3 } from '../support/localS3.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

const onDisk = async () => ({ env: {}, stop: async () => {} });

for (const [place, prepare, available] of [
  ['disk', onDisk, true],
  ['S3', startLocalS3, canRunS3],
] as const) {
  describe.runIf(available)(`storage on ${place}`, () => {
    let store: Awaited<ReturnType<typeof prepare>>;
    let server: TestServer;
    const read = async (name: string, range?: { start: number; end: number }) => {
      const stream = await server.ctx.storage.read(name, range);
      return stream && buffer(stream);
    };

    beforeAll(async () => {
      store = await prepare();
      server = await startTestServer(store.env);
    }, 180_000);
    afterAll(async () => {
      await server?.stop();
      await store?.stop();
    });

    test('a file is written, read whole and in part, listed and removed', async () => {
      const { storage } = server.ctx;
      const bytes = randomBytes(3_000_000);
      await storage.write('a.full', [bytes.subarray(0, 1000), bytes.subarray(1000)]);
      await storage.write('b.full', [Buffer.from('bystander')]);
      expect((await read('a.full'))?.equals(bytes)).toBe(true);
      expect(await read('a.full', { start: 990, end: 1009 })).toEqual(bytes.subarray(990, 1010));
      expect((await storage.list()).sort()).toEqual(['a.full', 'b.full']);

      await storage.remove('a.full');
      await storage.remove('a.full');
      expect(await read('a.full')).toBeNull();
      expect(await storage.list()).toEqual(['b.full']);
    });

    test('a write that fails half-way leaves the earlier file whole', async () => {
      async function* cutShort() {
        yield Buffer.from('new');
        throw new Error('cut short');
      }
      await server.ctx.storage.write('c.upload', [Buffer.from('old')]);
      await expect(server.ctx.storage.write('c.upload', cutShort())).rejects.toThrow('cut short');
      expect(String(await read('c.upload'))).toBe('old');
    });

    test("a member's voice intro is stored there and played through the server", async () => {
      const member = await HeadlessMember.create(server.url, { connect: false });
      const key = (await member.me()).profile?.voiceIntroKey;
      const { url } = await member.ok<{ url: string }>('GET', `/media/${key}/url`);
      expect(new URL(url).origin).toBe(server.url);
      const part = await fetch(url, { headers: { range: 'bytes=4-7' } });
      expect([part.status, await part.text()]).toEqual([206, 'ftyp']);
      const stored = await server.ctx.storage.list();
      expect(stored.filter((name) => name.startsWith(`${key}.`))).toEqual([`${key}.full`]);
    });
  });
}
