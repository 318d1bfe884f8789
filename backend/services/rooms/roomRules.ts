import { ROOM } from '@audio-dating/contracts/limits';
import type { AudioRoomRecord } from '../../models/AudioRoom.ts';
import type { MatchRecord } from '../../models/Match.ts';
import {
  secondsAfter,
  type ContactCommand,
  dropsAt,
  earliest,
  isDue,
  NEW_CALL_SEAT,
  partnerOf,
  restartContact,
  seatOf,
  trackContact,
  type UpkeepCommand,
} from '../live/callRules.ts';
import { notFound } from '../refusal.ts';

export type RoomCommand =
  ContactCommand | UpkeepCommand | { type: 'join' | 'leave' | 'decline' | 'end'; userId: string };

export function newRoom(
  opening: Pick<AudioRoomRecord, '_id' | 'startedBy' | 'host'>,
  { _id: matchId, userA, userB }: MatchRecord,
  now: Date,
): AudioRoomRecord {
  const room: AudioRoomRecord = {
    ...opening,
    matchId,
    userA,
    userB,
    members: [userA, userB],
    seatA: { ...NEW_CALL_SEAT, present: userA === opening.startedBy },
    seatB: { ...NEW_CALL_SEAT, present: userB === opening.startedBy },
    invited: null,
    aloneSince: now,
    active: true,
    startedAt: now,
    endedAt: null,
    dueAt: secondsAfter(now, ROOM.aloneSec),
    version: 0,
  };
  return { ...room, invited: partnerOf(room, opening.startedBy) };
}

export function presentIn(room: AudioRoomRecord): string[] {
  return room.members.filter((userId) => seatOf(room, userId).present);
}

function endRoom(room: AudioRoomRecord, now: Date): void {
  room.seatA.present = room.seatB.present = room.active = false;
  room.invited = null;
  room.endedAt = room.dueAt = now;
}

/** Lets go of whoever has dropped, then ends the room or sets its next deadline. */
function catchUp(room: AudioRoomRecord, now: Date): void {
  if (!room.active) return;
  for (const seat of [room.seatA, room.seatB]) if (isDue(dropsAt(seat), now)) seat.present = false;
  const seats = [room.seatA, room.seatB].filter((seat) => seat.present);
  room.aloneSince = seats.length === 1 ? (room.aloneSince ?? now) : null;
  const lonelyAt = room.aloneSince && secondsAfter(room.aloneSince, ROOM.aloneSec);
  if (seats.length === 0 || isDue(lonelyAt, now)) return endRoom(room, now);
  // With both in contact nothing is pending, but an active room must stay in the index of unsettled calls.
  room.dueAt = earliest(lonelyAt, ...seats.map(dropsAt)) ?? new Date('9999-01-01');
}

function act(room: AudioRoomRecord, command: Exclude<RoomCommand, UpkeepCommand>, now: Date): void {
  const seat = seatOf(room, command.userId);
  switch (command.type) {
    case 'end':
      return endRoom(room, now);
    case 'leave':
      seat.present = false;
      return;
    case 'join':
    case 'decline':
      if (room.invited === command.userId) room.invited = null;
      if (command.type === 'join' && !seat.present) Object.assign(seat, NEW_CALL_SEAT, { present: true });
      return;
    default:
      if (seat.present) trackContact(seat, command);
  }
}

/** All the rules of an audio room: the room after one command. */
export function applyToRoom(before: AudioRoomRecord, command: RoomCommand, now: Date): AudioRoomRecord {
  if ('userId' in command && !before.members.includes(command.userId)) throw notFound('audio room');
  const room = { ...before, seatA: { ...before.seatA }, seatB: { ...before.seatB } };
  if (command.type === 'adopt' && room.host === command.from) {
    room.host = command.host;
    for (const seat of [room.seatA, room.seatB]) restartContact(seat, now);
  }
  catchUp(room, now);
  if ('userId' in command && room.active) act(room, command, now);
  catchUp(room, now);
  return room;
}
