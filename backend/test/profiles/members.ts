import { afterAll, afterEach, beforeAll } from 'vitest';
import { HeadlessMember, type MemberOptions } from '../../headless/HeadlessMember.ts';
import { startTestServer } from '../support/testServer.ts';

/** A server for this file, and members on it who are closed after each test. */
export function useMembers() {
  const made: HeadlessMember[] = [];
  const world = {
    server: undefined as unknown as Awaited<ReturnType<typeof startTestServer>>,
    async member(options: MemberOptions = {}) {
      const member = await HeadlessMember.create(world.server.url, { connect: false, ...options });
      made.push(member);
      return member;
    },
  };
  beforeAll(async () => void (world.server = await startTestServer()));
  afterEach(() => made.splice(0).forEach((member) => member.close()));
  afterAll(() => world.server.stop());
  return world;
}

export const save = (member: HeadlessMember, patch: unknown) => member.call('PATCH', '/me/profile', patch);
export const view = (viewer: HeadlessMember, subject: { id: string }) =>
  viewer.call('GET', `/profiles/${subject.id}`);
