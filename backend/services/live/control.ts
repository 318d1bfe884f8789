import { AudioRoom } from '../../models/AudioRoom.ts';
import { BlindDate, BUSY_PHASES } from '../../models/BlindDate.ts';
import { UNSETTLED } from '../../models/callSeat.ts';
import { LiveSeat } from '../../models/LiveSeat.ts';
import type { LiveControl } from '../context.ts';
import { cutAudio, leaveDate } from '../dates/dateCommands.ts';
import { dates } from '../dates/dates.ts';
import { leaveQueue } from '../happyHour/queue.ts';
import { leaveRoom } from '../rooms/roomCommands.ts';
import { rooms } from '../rooms/rooms.ts';
import { refresh } from './calls.ts';
import type { LiveContext } from './liveContext.ts';
import { toIdle } from './seatRules.ts';
import { changeSeat, readSeat } from './seats.ts';
import { insist } from './turns.ts';

type Members = { $all: string[] };

async function endDates(
  live: LiveContext,
  userId: string,
  members: Members,
  reason: 'reported' | 'removed',
): Promise<void> {
  const open = { members, phase: { $in: [...BUSY_PHASES, 'reveal' as const] }, ...UNSETTLED };
  for (const dateId of await BlindDate.distinct('_id', open)) {
    await cutAudio(live, userId, 'date', dateId);
    await dates.commit(live, dateId, { type: 'separate', userId, reason });
  }
}

async function endRooms(live: LiveContext, userId: string, members: Members): Promise<void> {
  for (const roomId of await AudioRoom.distinct('_id', { members, active: true })) {
    await cutAudio(live, userId, 'room', roomId);
    await rooms.commit(live, roomId, { type: 'end', userId });
  }
}

/** What the other areas may do to queues, dates and rooms. `live` is a function because each needs the other. */
export function createControl(current: () => LiveContext): LiveControl {
  return {
    async cut(userId, dateId, reason) {
      const live = current();
      if (!(await cutAudio(live, userId, 'date', dateId))) return;
      // The report or block may yet be slow or refused, and the date must not run on in silence or into a Reveal.
      const end = (): Promise<unknown> => dates.commit(live, dateId, { type: 'separate', userId, reason });
      insist(live.stopped, end).catch(() => undefined);
    },

    async separate(userId, otherId, cause) {
      const live = current();
      const members = { $all: [userId, otherId] };
      // A round that read these seats before the two were parted can then no longer pair them.
      await LiveSeat.updateMany({ _id: { $in: members.$all } }, { $inc: { version: 1 } });
      await endDates(live, userId, members, cause === 'reported' ? 'reported' : 'removed');
      await endRooms(live, userId, members);
      await refresh(live, members.$all);
    },

    async evict(userId) {
      const live = current();
      await changeSeat(userId, (seat) => toIdle(seat));
      await endDates(live, userId, { $all: [userId] }, 'removed');
      await endRooms(live, userId, { $all: [userId] });
      await live.cluster.callAll('release', userId);
      await refresh(live, [userId]);
    },

    async signOut(userId, sessionId) {
      const live = current();
      const { activity, callId, device } = await readSeat(userId);
      if (device?.sessionId !== sessionId) return;
      if (callId) await cutAudio(live, userId, activity === 'paired' ? 'date' : 'room', callId);
      if (callId && activity === 'paired') await leaveDate(live, userId, callId, live.clock.now());
      if (callId && activity === 'inRoom') await leaveRoom(live, userId, callId);
      await leaveQueue(live, userId);
      await refresh(live, [userId]);
    },
  };
}
