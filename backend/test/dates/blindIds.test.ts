import { expect, test } from 'vitest';
import { EVENT_ROWS, ROUTE_ROWS, type Target } from '../access/accessTable.ts';
import { outcome, useStage } from './stage.ts';

const stage = useStage();

/** The id in every place but the one where it belongs. */
function misplaced(id: string): Target {
  const ids = { userId: id, photoKey: id, matchId: id, voiceKey: id, blockId: id, roomId: id };
  return { ...ids, voiceUrl: `/media/${id}`, dateId: '' };
}

test("no route or event resolves the partner from a member's own dateId or roomId", async () => {
  const { ada, ben, dateId } = await stage.onDate();
  const { roomId } = await ada.waitForDate();
  const tried = new Set<string>();

  for (const target of [misplaced(dateId), { ...misplaced(roomId), dateId: roomId }]) {
    const names = (...request) => JSON.stringify(request).includes(target.userId);
    for (const [name, rows] of Object.entries(ROUTE_ROWS)) {
      const [method = '', plainPath = ''] = name.split(' ');
      for (const row of [rows].flat()) {
        const [path, body] = [row.path?.(target) ?? plainPath, row.body?.(target)];
        if (!names(path, body)) continue;
        tried.add(name);
        expect.soft([400, 403, 404], name).toContain((await ada.call(method, path, body)).status);
      }
    }
    for (const [event, { payload }] of Object.entries(EVENT_ROWS)) {
      if (!names(payload(target))) continue;
      expect.soft(await outcome(ada.send(event, payload(target))), event).toBe('not_found');
    }
  }

  expect([...tried]).toEqual(
    expect.arrayContaining(Object.keys(ROUTE_ROWS).filter((name) => name.includes(':'))),
  );
  expect(ada.transcript).not.toContain(ben.id);
  await Promise.all([ada.audio.hear(), ben.audio.hear()]);
  expect(ada.state).toMatchObject({ phase: 'onDate', dateId });
});
