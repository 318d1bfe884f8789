import { expect, test } from 'vitest';
import { aFewRounds, useStage } from '../dates/stage.ts';

const stage = useStage();

test('editing hobbies changes who is paired and what Reveal highlights', async () => {
  const man = { gender: 'man', seeking: ['woman'] } as const;
  const golfer = await stage.member({ ...man, hobbies: ['Golf'] });
  const hiker = await stage.member({ ...man, hobbies: ['Chess', 'Hiking', 'Kite making'] });
  const ada = await stage.member({ gender: 'woman', seeking: ['man'], hobbies: ['Golf'] });
  // The golfer also has the longer wait, so only the edit can pass him over.
  for (const member of [golfer, hiker]) {
    await member.joinQueue();
    await expect.poll(() => member.audio.line?.status).toBe('open');
    stage.skip(1);
  }
  await aFewRounds();

  await ada.ok('PATCH', '/me/profile', { hobbies: ['Yoga', 'KÍTE-MAKING', ' trekking'] });
  await ada.joinQueue();
  const { dateId } = await ada.waitForDate();
  expect(golfer.state.phase).toBe('queued');
  expect((await hiker.waitForDate()).dateId).toBe(dateId);

  await hiker.must('date:leave', { dateId });
  expect((await ada.waitFor('reveal:ready')).profile.sharedHobbies).toEqual(['Hiking', 'Kite making']);
  expect((await hiker.waitFor('reveal:ready')).profile.sharedHobbies).toEqual(['KÍTE-MAKING', 'Hiking']);
});
