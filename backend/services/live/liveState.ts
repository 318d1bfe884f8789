import type { LivePhase, LiveState, RoomInvite } from '@audio-dating/contracts/live';
import { AudioRoom, findRoom } from '../../models/AudioRoom.ts';
import type { BlindDateRecord } from '../../models/BlindDate.ts';
import type { LiveSeatRecord } from '../../models/LiveSeat.ts';
import { sharedLookup } from '../../models/lookups.ts';
import { Match } from '../../models/Match.ts';
import { settleDate } from '../dates/dates.ts';
import { showsProfile, viewOfDate } from '../dates/dateView.ts';
import { inviteTo, roomPartnerFor } from '../rooms/rooms.ts';
import { profileFor } from '../profiles/views.ts';
import { partnerOf, seatOf, toCallSide } from './callRules.ts';
import { hostOf } from './lines.ts';
import type { Connection, LiveContext } from './liveContext.ts';
import { isEngaged, isFinishedFor, isHeldBy } from './seatRules.ts';
import { dateOfSeat, readSeat } from './seats.ts';

/** The state without its time, so that two can be compared. */
export type LiveSnapshot = LivePhase & Omit<LiveState, keyof LivePhase | 'serverNow'>;

async function datePhase(live: LiveContext, date: BlindDateRecord, userId: string): Promise<LivePhase> {
  const { userA, userB } = date;
  const profile = showsProfile(date) ? await profileFor(live, userId, partnerOf(date, userId)) : null;
  const match = date.outcome === 'match' ? await Match.exists({ userA, userB, unmatchedAt: null }) : null;
  return viewOfDate(date, userId, { profile, matchId: match?._id ?? null });
}

async function roomPhase(live: LiveContext, { _id: userId, callId }: LiveSeatRecord): Promise<LivePhase> {
  const room = await findRoom({ _id: callId! });
  const partner = room && seatOf(room, userId).present && (await roomPartnerFor(live, room, userId));
  if (!partner) return { phase: 'idle', notice: 'roomEnded' };
  const other = seatOf(room, partner.userId);
  return {
    phase: 'inRoom',
    matchId: room.matchId,
    roomId: room._id,
    startedAt: room.startedAt.toISOString(),
    with: partner,
    you: toCallSide(seatOf(room, userId)),
    partner: other.present ? toCallSide(other) : null,
  };
}

function queuePhase({ activity, place, notice, nobodyFits }: LiveSeatRecord): LivePhase {
  if (activity !== 'waiting' || !place) return { phase: 'idle', notice };
  const cooldownUntil = place.cooldownUntil?.toISOString() ?? null;
  return { phase: 'queued', joinedAt: place.joinedAt.toISOString(), notice, nobodyFits, cooldownUntil };
}

const roomsInviting = sharedLookup(
  (userIds: readonly string[]) => AudioRoom.find({ members: { $in: userIds }, active: true }).lean(),
  (room, userId) => room.invited === userId,
);

async function pendingInvite(live: LiveContext, userId: string): Promise<RoomInvite | null> {
  const [room] = await roomsInviting(userId);
  return room ? inviteTo(live, room) : null;
}

async function lineIdOf(live: LiveContext, userId: string, host = live.cluster.id): Promise<string | null> {
  return live.cluster.call(host, 'lineIdOf', userId).catch(() => null);
}

/** A read that fell between a date's last change and what follows from it would flash the wrong screen. */
async function readSettled(
  live: LiveContext,
  userId: string,
): Promise<{ seat: LiveSeatRecord; date: BlindDateRecord | null }> {
  const seat = await readSeat(userId);
  const date = await dateOfSeat(seat);
  if (date?.outcome === 'match' && date.dueAt) await settleDate(live, date);
  if (!date || !isFinishedFor(date, userId)) return { seat, date };
  await settleDate(live, date);
  return readSettled(live, userId);
}

/** Reads a member's whole live state, and answers how it looks from each of their sockets. */
export async function readLiveState(
  live: LiveContext,
  userId: string,
): Promise<(connection: Connection) => LiveSnapshot> {
  const { seat, date } = await readSettled(live, userId);
  const [phase, invite, lineId] = await Promise.all([
    date
      ? datePhase(live, date, userId)
      : seat.activity === 'inRoom'
        ? roomPhase(live, seat)
        : queuePhase(seat),
    isEngaged(date, userId) ? null : pendingInvite(live, userId),
    lineIdOf(live, userId, date?.host ?? (await hostOf(seat))),
  ]);
  const needsLine = ['queued', 'onDate', 'inRoom'].includes(phase.phase);
  return (connection) => ({
    ...phase,
    seat: !needsLine || isHeldBy(seat, connection) ? 'here' : 'elsewhere',
    lineId,
    invite,
  });
}
