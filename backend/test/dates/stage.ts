import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, expect } from 'vitest';
import { HeadlessMember, type MemberOptions } from '../../headless/HeadlessMember.ts';
import { startDate } from '../../headless/stories.ts';
import { startTcpProxy } from '../support/networkProxy.ts';
import { newDatabaseUri, type Env } from '../support/testEnv.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

/** A server for one test file. Members leave after each test, so that no later test is paired with them. */
export function useStage(env: Env | (() => Promise<Env>) = {}) {
  let server: TestServer;
  const cast: HeadlessMember[] = [];
  beforeAll(async () => {
    server = await startTestServer(typeof env === 'function' ? await env() : env);
  });
  afterEach(() => {
    server.clock.resume();
    for (const member of cast.splice(0)) member.close();
  });
  afterAll(() => server.stop());

  const keep = (member: HeadlessMember) => (cast.push(member), member);
  const member = async (options?: MemberOptions) => keep(await HeadlessMember.create(server.url, options));
  const members = (count: number) => Promise.all(Array.from({ length: count }, () => member()));

  return {
    get server() {
      return server;
    },
    member,
    members,
    /** Another device, signed in to the same account. */
    async secondDevice({ email }: HeadlessMember) {
      const device = keep(await HeadlessMember.signIn(server.url, email));
      await device.connect();
      return device;
    },
    /** Two members on a date, with the clock stopped `seconds` into it. */
    async onDate(seconds = 45, given: HeadlessMember[] = []) {
      const [ada, ben] = [...given, ...(await members(2 - given.length))];
      server.clock.freeze();
      const dateId = await startDate(ada, ben);
      server.clock.advance(seconds * 1000);
      return { ada, ben, dateId };
    },
    skip: (seconds: number) => server.clock.advance(seconds * 1000),
  };
}

/** A new database behind a proxy, whose `conditions.blackhole` stalls it. */
export async function stallableDatabase() {
  const uri = new URL(newDatabaseUri());
  const proxy = await startTcpProxy(Number(uri.port));
  uri.port = String(proxy.port);
  return { ...proxy, uri: uri.href };
}

/** The error code of a refused event, or `ok`. */
export async function outcome(sending: ReturnType<HeadlessMember['send']>) {
  const ack = await sending;
  return ack.ok ? 'ok' : ack.error.code;
}

/** Nothing happening can only be shown by watching for a while: here, several pairing rounds. */
export const aFewRounds = () => sleep(1300);

/** Packets already on their way are given a moment to land. */
export async function expectNoAudio(...listeners: HeadlessMember[]) {
  const counts = () => listeners.map((member) => member.audio.packetsReceived);
  await sleep(100);
  const before = counts();
  await sleep(400);
  expect(counts()).toEqual(before);
}

export const hearEachOther = (...members: HeadlessMember[]) =>
  Promise.all(members.map((member) => member.audio.hear(10)));
