import { setTimeout as sleep } from 'node:timers/promises';
import type { Ack } from '@audio-dating/contracts/api';
import type { ClientEvents } from '@audio-dating/contracts/events';
import { clientEventSchemas } from '@audio-dating/contracts/liveSchemas';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Socket } from 'socket.io';
import { cutAudio } from '../services/dates/dateCommands.ts';
import type { Connection, LiveContext } from '../services/live/liveContext.ts';
import { Turns } from '../services/live/turns.ts';
import { parse, Refusal } from '../services/refusal.ts';
import { type Handler, handlers } from './handlers.ts';
import type { StatePublisher } from './statePublisher.ts';

/** A member's events in ten seconds on one server. A dial counts as several, since it opens a line. */
const EVENT_BUDGET = { points: 150, duration: 10 };
const DIAL_COST = 5;
const ANSWER_WITHIN_MS = 5000;

export const UNAVAILABLE = new Refusal(503, 'unavailable', "We can't do that right now. Please try again.");

function isClientEvent(event: unknown): event is keyof ClientEvents {
  return typeof event === 'string' && Object.hasOwn(handlers, event);
}

/** Checks each client event, runs one member's events in the order sent, and always answers. */
export class Dispatcher {
  private readonly members = new Turns();
  private readonly budget = new RateLimiterMemory(EVENT_BUDGET);

  constructor(
    private readonly live: LiveContext,
    private readonly publisher: StatePublisher,
  ) {}

  /** Runs `task` after the member's earlier events, and then sends their state. */
  async inTurn<Result>(socket: Socket, userId: string, task: () => Promise<Result>): Promise<Result> {
    try {
      return await this.members.take(userId, task);
    } finally {
      await Promise.all([
        this.publisher.publish(this.live, userId, socket),
        this.live.cluster.alone || this.live.cluster.callAll('refresh', [userId]),
      ]);
    }
  }

  async answer(socket: Socket, connection: Connection, event: unknown, input: unknown): Promise<Ack> {
    const answered = new AbortController();
    const tooSlow = sleep(ANSWER_WITHIN_MS, undefined, { signal: answered.signal }).then(() => {
      throw UNAVAILABLE;
    });
    try {
      if (!isClientEvent(event)) throw new Refusal(400, 'unknown_event', 'There is no such event.');
      const result = await Promise.race([this.run(socket, connection, event, input), tooSlow]);
      return { ok: true, ...result };
    } catch (err) {
      if (!(err instanceof Refusal) && !this.live.stopped.aborted) this.live.log.error({ err, event }, 'An event failed');
      return { ok: false, error: (err instanceof Refusal ? err : UNAVAILABLE).toJSON() };
    } finally {
      answered.abort();
    }
  }

  private async run<Event extends keyof ClientEvents>(
    socket: Socket,
    connection: Connection,
    event: Event,
    input: unknown,
  ): Promise<object | void> {
    const { live } = this;
    const { userId } = connection;
    const receivedAt = live.clock.now();
    const payload = parse(clientEventSchemas[event].label('The event'), input);

    // Leaving cuts the audio ahead of every queue and limit.
    const { dateId, roomId } = payload as { dateId?: string; roomId?: string };
    const leaving = event === 'date:leave' || event === 'room:leave';
    const cutting = leaving && cutAudio(live, userId, dateId ?? roomId ?? '');
    const allowed = this.budget.consume(userId, event === 'line:dial' ? DIAL_COST : 1).then(Boolean, () => false);

    const handler = handlers[event] as Handler<Event>;
    if (!(await allowed) && !(await cutting)) {
      throw new Refusal(429, 'rate_limited', 'That was a lot at once. Please wait a moment.');
    }
    return this.inTurn(socket, userId, async () => {
      await cutting;
      return handler({ live, connection, userId, receivedAt }, payload);
    });
  }
}
