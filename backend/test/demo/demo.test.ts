import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { PERSONAS } from '../../demo/personas/personas.ts';
import { startDemo } from '../../demo/startDemo.ts';
import { HeadlessMember } from '../../headless/HeadlessMember.ts';
import { until } from '../../headless/until.ts';
import { AudioRoom } from '../../models/AudioRoom.ts';
import { BlindDate } from '../../models/BlindDate.ts';
import { Profile } from '../../models/Profile.ts';
import { isRtcp } from '../../voice/rtcp.ts';
import { PRODUCTION } from '../support/testEnv.ts';
import { startTestServer, type TestServer } from '../support/testServer.ts';

let server: TestServer;
const members: HeadlessMember[] = [];
const keep = (member) => (members.push(member), member) as HeadlessMember;
const create = async (options?) => keep(await HeadlessMember.create(server.url, options));
const stranger = () => new HeadlessMember(server.url);

afterEach(() => members.splice(0).forEach((member) => member.close()));

async function visitor() {
  const { token } = await stranger().ok<{ token: string }>('POST', '/auth/demo');
  return keep(await HeadlessMember.withToken(server.url, token));
}

async function waitAlone(...lonely: HeadlessMember[]) {
  await Promise.all(lonely.map((member) => member.joinQueue()));
  server.clock.advance(5000);
  return Promise.all(lonely.map((member) => member.waitForDate()));
}

async function leaveForReveal(member: HeadlessMember, dateId: string) {
  await member.must('date:leave', { dateId });
  const { profile } = await member.waitForPhase('reveal');
  await member.must('date:decision', { dateId, decision: 'pass' });
  await member.must('queue:leave', {});
  return profile;
}

describe('with the demo on', () => {
  beforeAll(async () => {
    server = await startTestServer({ DEMO: 'on' });
    const made = async () => (await Profile.countDocuments({ listed: true })) === PERSONAS.length;
    await until(made, 'the sample members', 80_000);
  });
  afterAll(() => server.stop());

  test('each tap gives a fresh, ready account, which finds the sample members marked as demo', async () => {
    const [one, other] = await Promise.all([visitor(), visitor()]);
    expect(one.id).not.toBe(other.id);
    expect(await one.me()).toMatchObject({ verified: true, demo: true, termsAccepted: true, missing: [] });

    const { items } = await one.ok('GET', '/discover');
    for (const { firstName, age, hobbies, prompts, whatMatters } of PERSONAS) {
      expect(items).toContainEqual(
        expect.objectContaining({ firstName, age, hobbies, prompts, whatMatters, demo: true }),
      );
    }
  });

  test('verification can be skipped', async () => {
    const member = await create({ verified: false, connect: false });
    expect(await member.ok('POST', '/me/demo-verification')).toMatchObject({ verified: true, missing: [] });
  });

  test('someone left alone for five seconds gets a sample member, who speaks and chooses Match', async () => {
    const member = await create({ seeking: ['man'], ageMin: 30, ageMax: 40 });
    await member.joinQueue();
    const { joinedAt } = await member.waitForPhase('queued');
    server.clock.advance(3000);
    const { dateId, startedAt, endsAt } = await member.waitForDate();
    expect(Date.parse(startedAt) - Date.parse(joinedAt)).toBeGreaterThanOrEqual(5000);

    let speechPackets = 0;
    member.audio.line!.onPacket = (packet) =>
      (speechPackets += Number(!isRtcp(packet) && packet.length > 50));
    await expect.poll(() => speechPackets).toBeGreaterThan(10);

    server.clock.set(new Date(endsAt));
    const { profile } = await member.waitForPhase('reveal');
    expect(['Daniel', 'Kenji']).toContain(profile.firstName);
    await member.must('date:decision', { dateId, decision: 'match' });
    await member.waitForPhase('matched');
  });

  test('there is always somebody new, for any preferences', async () => {
    const member = await create({ seeking: ['nonbinary'], ageMin: 99, ageMax: 99 });
    const met = [];
    for (let round = 0; round < 2; round += 1) {
      const [{ dateId }] = await waitAlone(member);
      met.push(await leaveForReveal(member, dateId));
    }
    expect(met).toMatchObject(Array(2).fill({ gender: 'nonbinary', age: 99, demo: true }));
    expect(met[0].firstName).not.toBe(met[1].firstName);
  });

  test('several who fit nobody else each get one, and sample members never date each other', async () => {
    const lonely = await Promise.all([1, 2, 3].map(() => create({ gender: 'man', seeking: ['woman'] })));
    const dates = await waitAlone(...lonely);
    await Promise.all(lonely.map((member, index) => leaveForReveal(member, dates[index].dateId)));

    const samples = await Profile.distinct('_id', { demo: true });
    expect(await BlindDate.countDocuments({ userA: { $in: samples }, userB: { $in: samples } })).toBe(0);
  });

  test('a sample member likes back, answers with a voice message, and joins and leaves a room', async () => {
    const member = await create();
    const { items } = await member.ok('GET', '/discover');
    const { userId } = items.find(({ firstName }) => firstName === 'Maya');
    await member.ok('POST', '/likes', { toUser: userId, kind: 'like' });
    const { matchId } = await member.waitFor('match:created');

    await member.sendVoiceMessage(matchId);
    const reply = await member.waitFor('message:new', ({ senderId }) => senderId === userId);
    expect(reply).toMatchObject({ type: 'voice', matchId });

    await member.must('room:join', { matchId });
    const { roomId } = await member.waitForPhase('inRoom', ({ partner }) => partner !== null);
    await member.audio.hear();
    await member.must('room:leave', { roomId });
    await expect.poll(async () => (await AudioRoom.findById(roomId).lean())?.endedAt).toBeTruthy();
  });

  test('after a restart the same sample members are back, also in a date that was running', async () => {
    const member = await create();
    const [{ dateId }] = await waitAlone(member);
    const before = await Profile.countDocuments();
    await server.restart();
    await member.audio.hear(25);
    expect(member.state).toMatchObject({ phase: 'onDate', dateId });
    expect(await Profile.countDocuments()).toBe(before);
    await leaveForReveal(member, dateId);
  });

  test('beyond loopback, demo sign-in and skipping verification are refused', async () => {
    const member = await create({ verified: false, connect: false });
    server.ctx.settings.loopbackOnly = false;
    const answers = [
      await member.call('POST', '/auth/demo'),
      await member.call('POST', '/me/demo-verification'),
    ];
    server.ctx.settings.loopbackOnly = true;
    expect(answers.map(({ status }) => status)).toEqual([404, 404]);
  });

  test('started on the same data with the demo off, no demo account is shown', async () => {
    const member = await create({ connect: false });
    await startDemo({ ...server.ctx, settings: { ...server.ctx.settings, demo: false } }, server.url);
    const { items } = await member.ok('GET', '/discover');
    expect(items.length).toBeGreaterThan(0);
    expect(items.filter(({ demo }) => demo)).toEqual([]);
  });
});

describe('without the demo', () => {
  afterEach(() => server.stop());

  test('DEMO=off has no demo sign-in, no skipped verification and no sample members', async () => {
    server = await startTestServer({ DEMO: 'off' });
    const member = await create({ verified: false, connect: false });
    expect((await member.call('POST', '/auth/demo')).status).toBe(404);
    expect((await member.call('POST', '/me/demo-verification')).status).toBe(404);
    expect(await Profile.distinct('_id')).toEqual([member.id]);
  });

  test('production has none of it, even with DEMO=on', async () => {
    server = await startTestServer({ ...PRODUCTION, DEMO: 'on' });
    expect((await stranger().call('POST', '/auth/demo')).status).toBe(404);
    expect(server.ctx.settings.demo).toBe(false);
  });
});
