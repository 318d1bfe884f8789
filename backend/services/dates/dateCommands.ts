import { dates } from './dates.ts';
import type { Connection, LiveContext } from '../live/liveContext.ts';
import { leaveAfterVoid } from '../live/seatRules.ts';
import { changeSeat, readSeat } from '../live/seats.ts';
import type { CallPlan } from '../live/switchboard.ts';
import { insist } from '../live/turns.ts';

/** Stops a call's audio on whichever server carries it, without the database. False if the member is not on it. */
export async function cutAudio(
  live: LiveContext,
  userId: string,
  kind: CallPlan['kind'],
  callId: string,
): Promise<boolean> {
  if (await live.switchboard.cut(userId, kind, callId)) return true;
  return (await live.cluster.callAll('cut', userId, kind, callId)).includes(true);
}

/** Records a Leave whose audio has been cut, however long the database takes to come back. */
export async function leaveDate(live: LiveContext, userId: string, dateId: string, at: Date): Promise<void> {
  await insist(live.stopped, async () => {
    const date = await dates.commit(live, dateId, { type: 'leave', userId, at });
    if (date.phase === 'void') await changeSeat(userId, leaveAfterVoid);
  });
}

export async function setReportSheet(
  live: LiveContext,
  userId: string,
  dateId: string,
  open: boolean,
): Promise<void> {
  await live.cluster.callAll('hush', userId, dateId, open);
  await insist(live.stopped, () => dates.commit(live, dateId, { type: 'reportSheet', userId, open }));
}

/** Only the page that holds the seat is on the date, so closing any other means nothing. */
export async function pageClosing(live: LiveContext, connection: Connection, dateId: string): Promise<void> {
  const { userId, socketId } = connection;
  const { device } = await readSeat(userId);
  if (device?.socketId === socketId) await dates.commit(live, dateId, { type: 'closing', userId });
}
