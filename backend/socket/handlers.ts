import type { ClientAnswer, ClientEvents } from '@audio-dating/contracts/events';
import { leaveDate, pageClosing, setReportSheet } from '../services/dates/dateCommands.ts';
import { dates } from '../services/dates/dates.ts';
import { enterQueue, leaveQueue } from '../services/happyHour/queue.ts';
import { dialLine } from '../services/live/lines.ts';
import type { Connection, LiveContext } from '../services/live/liveContext.ts';
import { setForeground } from '../services/live/presence.ts';
import { joinRoom, leaveRoom } from '../services/rooms/roomCommands.ts';
import { rooms } from '../services/rooms/rooms.ts';

interface EventCall {
  live: LiveContext;
  connection: Connection;
  userId: string;
  receivedAt: Date;
}

export type Handler<Event extends keyof ClientEvents> = (
  call: EventCall,
  payload: ClientEvents[Event],
) => Promise<Event extends 'line:dial' ? ClientAnswer<Event> : void>;

/** Each client event as a service call. Only a dial answers with anything. */
export const handlers: { [Event in keyof ClientEvents]: Handler<Event> } = {
  'line:dial': ({ live, connection }, { sdp }) => dialLine(live, connection, sdp),
  'app:presence': ({ live, connection }, { foreground }) => setForeground(live, connection, foreground),
  'queue:join': ({ live, connection }) => enterQueue(live, connection),
  'queue:leave': ({ live, userId }) => leaveQueue(live, userId),
  'date:leave': ({ live, userId, receivedAt }, { dateId }) => leaveDate(live, userId, dateId, receivedAt),
  'date:closing': ({ live, connection }, { dateId }) => pageClosing(live, connection, dateId),
  'date:reportSheet': ({ live, userId }, { dateId, open }) => setReportSheet(live, userId, dateId, open),
  'date:status': async ({ live, userId }, { dateId, ...status }) => {
    await dates.commit(live, dateId, { type: 'status', userId, ...status });
  },
  'date:starter': async ({ live, userId }, { dateId, from }) => {
    await dates.commit(live, dateId, { type: 'starter', userId, from });
  },
  'date:decision': async ({ live, userId }, { dateId, decision }) => {
    await dates.commit(live, dateId, { type: 'decide', userId, decision });
  },
  'room:join': ({ live, connection }, { matchId }) => joinRoom(live, connection, matchId),
  'room:leave': ({ live, userId }, { roomId }) => leaveRoom(live, userId, roomId),
  'room:decline': async ({ live, userId }, { roomId }) => {
    await rooms.commit(live, roomId, { type: 'decline', userId });
  },
  'room:status': async ({ live, userId }, { roomId, ...status }) => {
    await rooms.commit(live, roomId, { type: 'status', userId, ...status });
  },
};
