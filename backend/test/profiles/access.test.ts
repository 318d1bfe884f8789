import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { moderatorOf } from '../../headless/HeadlessAccount.ts';
import { HeadlessMember } from '../../headless/HeadlessMember.ts';
import { matchByLikes, startDate } from '../../headless/stories.ts';
import { save, useMembers, view } from './members.ts';

const world = useMembers();
const two = (one = {}, other = {}) => Promise.all([world.member(one), world.member(other)]);
const connected = { connect: true };

/** Whether each can open the other's profile. */
const sight = async (one, other) => [
  (await view(one, other)).status === 200,
  (await view(other, one)).status === 200,
];

/** After this the two no longer fit, so Discover cannot be why they see each other. */
const stopFitting = (member) => save(member, { ageMin: 90 });

async function reveal(ana, ben) {
  const dateId = await startDate(ana, ben);
  await ana.must('date:leave', { dateId });
  await ben.waitForPhase('reveal');
  return dateId;
}

test('a profile shows age and city, and nothing private', async () => {
  const [ana, ben] = await two({}, { age: 41 });
  const { body } = await view(ana, ben);
  expect(body).toMatchObject({ userId: ben.id, age: 41, city: 'London' });
  expect(Object.keys(body).sort().join(' ')).toBe(
    'age city demo firstName gender hobbies photoKeys photoPreview prompts scamWarning sharedHobbies shows songs ' +
      'userId voiceIntroKey voiceIntroSec whatMatters',
  );
});

test('a hidden profile answers as one that does not exist', async () => {
  const [ana, ben] = await two({ seeking: ['man'] });
  const [hidden, unknown] = [await view(ana, ben), await view(ana, { id: randomUUID() })];
  expect([hidden.status, hidden.body]).toEqual([404, unknown.body]);
  expect(await sight(ana, ben)).toEqual([false, false]);
});

test('an unverified member neither sees nor is seen, but has their own preview', async () => {
  const [ana, ben] = await two({ verified: false, hobbies: ['Chess'] });
  expect(await sight(ana, ben)).toEqual([false, false]);
  expect((await view(ana, ana)).body).toMatchObject({ hobbies: ['Chess'], sharedHobbies: [] });
});

test('a member half-way through onboarding has no preview yet', async () => {
  const kit = await HeadlessMember.signIn(world.server.url);
  await save(kit, { firstName: 'Kit' });
  expect((await view(kit, kit)).status).toBe(404);
});

test('a member without an intro may look but is not shown', async () => {
  expect(await sight(...(await two({ voiceIntroKey: null })))).toEqual([true, false]);
});

test('a like shows its sender, and only its sender, once they no longer fit', async () => {
  const [ana, ben] = await two();
  await ana.ok('POST', '/likes', { toUser: ben.id, kind: 'like' });
  await stopFitting(ana);
  expect(await sight(ana, ben)).toEqual([false, true]);
});

test('a match outlasts preferences, and an unmatch hides even those who fit', async () => {
  const [ana, ben] = await two(connected, connected);
  const matchId = await matchByLikes(ana, ben);
  await Promise.all([stopFitting(ana), save(ben, { voiceIntroKey: null })]);
  expect(await sight(ana, ben)).toEqual([true, true]);
  await save(ana, { ageMin: 18 });
  await ana.ok('DELETE', `/matches/${matchId}`);
  expect(await sight(ana, ben)).toEqual([false, false]);
});

test('a block hides both until it is lifted', async () => {
  const [ana, ben] = await two();
  await ana.ok('POST', '/blocks', { blockedId: ben.id });
  expect(await sight(ana, ben)).toEqual([false, false]);
  await ana.ok('DELETE', `/blocks/${(await ana.ok('GET', '/blocks')).items[0].id}`);
  expect(await sight(ana, ben)).toEqual([true, true]);
});

test('a suspended member is hidden, from a match too', async () => {
  const [ana, ben] = await two(connected, connected);
  await matchByLikes(ana, ben);
  const moderator = await moderatorOf(world.server.url);
  await moderator.ok('POST', `/staff/members/${ben.id}/actions`, {
    action: 'suspend',
    reason: 'Under review',
  });
  expect((await view(ana, ben)).status).toBe(404);
});

test('a date neither opens nor closes a profile; its Reveal opens it for 60 seconds', async () => {
  const [ana, ben] = await two(connected, connected);
  const dateId = await startDate(ana, ben);
  expect(await sight(ana, ben)).toEqual([true, true]);
  await stopFitting(ana);
  expect(await sight(ana, ben)).toEqual([false, false]);

  await ana.must('date:leave', { dateId });
  expect(await sight(ana, ben)).toEqual([true, true]);
  world.server.clock.advance(60_000);
  expect(await sight(ana, ben)).toEqual([false, false]);
});

test('a report from a date hides both without a block', async () => {
  const [ana, ben] = await two(connected, connected);
  await ben.ok('POST', '/reports', { context: 'date', contextId: await reveal(ana, ben), reason: 'other' });
  expect(await sight(ana, ben)).toEqual([false, false]);
});

test('editing hobbies changes who is paired and what Reveal highlights', async () => {
  const man = { ...connected, gender: 'man', seeking: ['woman'] };
  const [golfer, hiker] = await two(
    { ...man, hobbies: ['Golf'] },
    { ...man, hobbies: ['Tea', 'Kite making', 'Hiking'] },
  );
  const ana = await world.member({ ...connected, hobbies: ['Golf'] });
  // The golfer has waited longer and shares her hobby, so only the edit can explain the pairing.
  await golfer.joinQueue();
  await hiker.joinQueue();
  await expect.poll(() => [golfer, hiker].map(({ audio }) => audio.line?.status)).toEqual(['open', 'open']);
  await save(ana, { hobbies: [' TREKKING', 'kíte-making'] });

  await ana.joinQueue();
  await ana.must('date:leave', { dateId: (await ana.waitForDate()).dateId });
  const { profile } = await ana.waitForPhase('reveal');
  expect(profile).toMatchObject({ userId: hiker.id, sharedHobbies: ['Kite making', 'Hiking'] });
});
