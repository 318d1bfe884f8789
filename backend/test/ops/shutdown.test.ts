import { expect, test } from 'vitest';
import { aFewRounds, useStage } from '../dates/stage.ts';

const stage = useStage();

test('a server that is stopping pairs nobody, and waits for a running date and its Reveal', async () => {
  const latecomers = await stage.members(2);
  const { ada, ben, dateId } = await stage.onDate();
  let drained = false;
  void stage.server.drain().then(() => (drained = true));
  expect((await fetch(`${stage.server.url}/health`)).status).toBe(503);

  await Promise.all(latecomers.map((member) => member.joinQueue()));
  await aFewRounds();
  await ada.audio.hear(10);
  expect(latecomers.flatMap((member) => member.received('date:paired'))).toEqual([]);
  expect(drained).toBe(false);

  stage.skip(135);
  await Promise.all([ada.waitFor('reveal:ready'), ben.waitFor('reveal:ready')]);
  await ada.must('date:decision', { dateId, decision: 'match' });
  await aFewRounds();
  expect(drained).toBe(false);
  await ben.must('date:decision', { dateId, decision: 'match' });
  await ada.waitFor('match:created');
  await expect.poll(() => drained).toBe(true);
});
