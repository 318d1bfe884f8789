import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { HeadlessMember } from '../../headless/HeadlessMember.ts';
import { startDate } from '../../headless/stories.ts';
import { startLink } from '../support/networkProxy.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { expectNoAudio, hearEachOther, outcome, stallableDatabase } from './stage.ts';

/** A date on a server process of its own, on the real clock. */
async function realDate(onTestFinished, env = {}) {
  const server = await startServerProcess(env);
  const [ada, ben] = await Promise.all([1, 2].map(() => HeadlessMember.create(server.url)));
  const link = await startLink(server.url);
  onTestFinished(async () => {
    for (const member of [ada, ben]) member.close();
    link.stop();
    await server.stop();
  });
  await ada.connect(link.url);
  const dateId = await startDate(ada, ben);
  return { server, ada, ben, link, dateId, endsAt: ada.state.endsAt };
}

// These wait out real seconds, so they wait together.
describe.concurrent('faults in real time', { timeout: 120_000 }, () => {
  test('packets silently dropped for 10 s: the date goes on', async ({ onTestFinished }) => {
    const { ada, ben, link, dateId, endsAt } = await realDate(onTestFinished);
    link.conditions.blackhole = true;
    await sleep(10_000);
    expect(ben.state.partner.reconnectBy).not.toBeNull();
    link.conditions.blackhole = false;
    await sleep(7000);
    await hearEachOther(ada, ben);
    expect(ada.state).toMatchObject({ phase: 'onDate', dateId, endsAt, you: { reconnectBy: null } });
  });

  test('packets silently dropped for 20 s: it ends as dropped 15 s after the loss', async ({
    onTestFinished,
  }) => {
    const { ada, ben, link, dateId } = await realDate(onTestFinished);
    link.conditions.blackhole = true;
    const lostAt = performance.now();
    expect(await ben.waitFor('date:ended')).toEqual({ dateId, reason: 'dropped' });
    const endedAt = ben.events.find(({ event }) => event === 'date:ended').at;
    expect(Math.abs(endedAt - lostAt - 15_000)).toBeLessThan(2000);
    await sleep(5000);
    link.conditions.blackhole = false;
    expect(await ada.waitForPhase('reveal')).toMatchObject({ ending: 'dropped', canMatch: true });
  });

  test('kill -9 during a date and during Reveal loses nothing that was acknowledged', async ({
    onTestFinished,
  }) => {
    const { server, ada, ben, dateId, endsAt } = await realDate(onTestFinished, { DATE_SECONDS: '40' });
    const from = ada.state.starter;
    await ada.must('date:starter', { dateId, from });
    await server.restart('SIGKILL');
    await hearEachOther(ada, ben);
    expect(ben.state).toMatchObject({ phase: 'onDate', dateId, endsAt, starter: from + 1 });

    const { decideBy } = await ada.waitForPhase('reveal', () => true, 45_000);
    await ada.must('date:decision', { dateId, decision: 'match' });
    await server.restart('SIGKILL');
    expect(await ada.connect()).toMatchObject({ phase: 'reveal', decideBy, decision: 'match' });
    await ben.connect();
    await ben.must('date:decision', { dateId, decision: 'match' });
    await ada.waitForPhase('matched');
  });

  test('with the database away for 20 s errors are clear, Leave cuts audio, and all recovers', async ({
    onTestFinished,
  }) => {
    const database = await stallableDatabase();
    const { ada, ben, dateId } = await realDate(onTestFinished, { MONGODB_URI: database.uri });
    for (const { audio } of [ada, ben]) audio.send('always');
    database.conditions.blackhole = true;
    database.abandonFlows();
    const outage = sleep(20_000);
    await hearEachOther(ada, ben);
    expect(await outcome(ada.send('date:leave', { dateId }))).toBe('unavailable');
    await expectNoAudio(ada, ben);
    expect(await ben.call('GET', '/me')).toMatchObject({
      status: 503,
      body: { error: { code: 'unavailable' } },
    });
    await outage;
    database.conditions.blackhole = false;
    expect(await ben.waitForPhase('reveal')).toMatchObject({ ending: 'theyLeft' });
    expect(await ada.waitForPhase('reveal')).toMatchObject({ canMatch: false });
  });
});
