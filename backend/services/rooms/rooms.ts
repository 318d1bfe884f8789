import type { RoomInvite, RoomPartner } from '@audio-dating/contracts/live';
import { AudioRoom, type AudioRoomRecord, findRoom } from '../../models/AudioRoom.ts';
import type { Context } from '../context.ts';
import { partnerOf, seatOf } from '../live/callRules.ts';
import { Calls } from '../live/calls.ts';
import { toIdle } from '../live/seatRules.ts';
import { changeSeat } from '../live/seats.ts';
import { profileFor } from '../profiles/views.ts';
import { applyToRoom, presentIn, type RoomCommand } from './roomRules.ts';

export async function roomPartnerFor(
  ctx: Context,
  room: AudioRoomRecord,
  userId: string,
): Promise<RoomPartner | null> {
  const profile = await profileFor(ctx, userId, partnerOf(room, userId));
  if (!profile) return null;
  return { userId: profile.userId, firstName: profile.firstName, photoKey: profile.photoKeys[0] ?? null };
}

export async function inviteTo(ctx: Context, room: AudioRoomRecord): Promise<RoomInvite | null> {
  const from = room.invited && (await roomPartnerFor(ctx, room, room.invited));
  return from ? { matchId: room.matchId, roomId: room._id, from } : null;
}

export const rooms = new Calls<AudioRoomRecord, RoomCommand>({
  name: 'audio room',
  model: AudioRoom,
  find: findRoom,
  apply: (_live, room, command, now) => applyToRoom(room, command, now),
  audio: (room) => ({
    kind: 'room',
    members: presentIn(room),
    silenced: room.members.filter((userId) => seatOf(room, userId).muted),
  }),
  async settle(_live, room) {
    const absent = room.members.filter((userId) => !seatOf(room, userId).present);
    await Promise.all(
      absent.map((userId) =>
        changeSeat(userId, async (seat) => {
          if (seat.callId !== room._id) return seat;
          // The member may have come back since `room` was read.
          const latest = await findRoom(room);
          return latest && seatOf(latest, userId).present ? seat : toIdle(seat, 'roomEnded');
        }),
      ),
    );
  },
});
