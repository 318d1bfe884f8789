import { mongo } from 'mongoose';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { HeadlessMember } from '../../headless/HeadlessMember.ts';
import { startDate } from '../../headless/stories.ts';
import { expectNoAudio, hearEachOther, stallableDatabase } from '../dates/stage.ts';
import { canRunS3, startLocalS3 } from '../support/localS3.ts';
import { startServerProcess } from '../support/serverProcess.ts';

let first, second, database, s3, client;
const cast = [];

beforeAll(async () => {
  [database, s3] = await Promise.all([stallableDatabase(), canRunS3 ? startLocalS3() : undefined]);
  // Where no S3 server can be had, the two share a folder in place of the bucket.
  const env = {
    ...s3?.env,
    MONGODB_URI: database.uri,
    TOKEN_SECRET: 'one secret that both servers are given',
  };
  first = await startServerProcess(env);
  second = await startServerProcess(s3 ? env : { ...env, DATA_DIR: first.env.DATA_DIR });
  client = new mongo.MongoClient(database.uri);
}, 300_000);
afterEach(() => cast.splice(0).forEach((member) => member.close()));
afterAll(() => Promise.all([first.stop(), second.stop(), client.close(), s3?.stop()]));

async function membersOn(...servers) {
  const members = await Promise.all(servers.map((server) => HeadlessMember.create(server.url)));
  cast.push(...members);
  return members;
}

/** The server that carries a date, and the other one. */
async function serversOf(dateId) {
  const { host } = await client.db().collection('blinddates').findOne({ _id: dateId });
  const { url } = await client.db().collection('serverentries').findOne({ _id: host });
  return url === first.url ? [first, second] : [second, first];
}

test('members on different servers date, match, chat and open a room', async () => {
  const [ada, ben] = await membersOn(first, second);
  const dateId = await startDate(ada, ben);
  await hearEachOther(ada, ben);
  await ben.must('date:leave', { dateId });
  const { profile } = await ada.waitFor('reveal:ready');
  const { url } = await ada.ok('GET', `/media/${profile.photoKeys[0]}/url`);
  expect((await ada.call('GET', url)).status).toBe(200);

  const [cleo, dev] = await membersOn(first, second);
  await cleo.ok('POST', '/likes', { toUser: dev.id, kind: 'like' });
  await dev.ok('POST', '/likes', { toUser: cleo.id, kind: 'like' });
  const { matchId } = await cleo.waitFor('match:created');
  await cleo.sendVoiceMessage(matchId);
  expect(await dev.waitFor('message:new')).toMatchObject({ type: 'voice' });

  await cleo.must('room:join', { matchId });
  await dev.waitFor('room:invite');
  await dev.must('room:join', { matchId });
  await hearEachOther(cleo, dev);
});

test('a crowd split over both servers is paired once each', async () => {
  const crowd = await membersOn(...Array.from({ length: 8 }, (_, index) => (index % 2 ? first : second)));
  await Promise.all(crowd.map((member) => member.joinQueue()));
  const dates = await Promise.all(crowd.map((member) => member.waitForDate()));
  expect(new Set(dates.map((date) => date.dateId)).size).toBe(4);
  for (const member of crowd) expect(member.received('date:paired').length).toBeLessThanOrEqual(1);
});

test('Leave cuts the audio from the server that does not carry it, without the database', async () => {
  const [ada, ben] = await membersOn(first, second);
  const dateId = await startDate(ada, ben);
  const [host] = await serversOf(dateId);
  for (const { audio } of [ada, ben]) audio.send('always');
  database.conditions.blackhole = true;
  try {
    await (host === first ? ben : ada).send('date:leave', { dateId });
    await expectNoAudio(ada, ben);
  } finally {
    database.conditions.blackhole = false;
  }
  await Promise.all([ada.waitForPhase('reveal'), ben.waitForPhase('reveal')]);
});

test("a member's token is no pass for a server's calls", async () => {
  const [ada] = await membersOn(first);
  expect((await ada.call('POST', '/peer', { call: ada.token })).status).toBe(404);
});

test('after kill -9 of the server with the date and the lease, the other carries both on', async () => {
  const [ada, ben, cleo, dev] = await membersOn(first, second, first, second);
  const dateId = await startDate(ada, ben);
  const { endsAt, starter } = ada.state;
  await ada.must('date:starter', { dateId, from: starter });
  await cleo.joinQueue();
  const [host, survivor] = await serversOf(dateId);

  await host.kill('SIGKILL');
  // A load balancer would send the dead server's members to the other.
  await Promise.all(
    [ada, ben, cleo, dev].filter(({ url }) => url === host.url).map((member) => member.connect(survivor.url)),
  );
  await hearEachOther(ada, ben);
  expect(ben.state).toMatchObject({ phase: 'onDate', dateId, endsAt, starter: starter + 1 });

  await dev.joinQueue();
  expect((await cleo.waitForDate()).dateId).toBe((await dev.waitForDate()).dateId);
});
