import { setTimeout as sleep } from 'node:timers/promises';
import { BlindDate } from '../../models/BlindDate.ts';
import { UNSETTLED } from '../../models/callSeat.ts';
import { BadOffer, type Forwarder } from '../../voice/forwarder.ts';
import { Cluster } from '../cluster/cluster.ts';
import type { Context } from '../context.ts';
import { dates } from '../dates/dates.ts';
import { runRounds } from '../happyHour/rounds.ts';
import { Refusal } from '../refusal.ts';
import { rooms } from '../rooms/rooms.ts';
import { refresh } from './calls.ts';
import { createControl } from './control.ts';
import { Deadlines } from './deadlines.ts';
import type { LiveContext, ServerCalls } from './liveContext.ts';
import { lineChanged } from './presence.ts';
import { Switchboard } from './switchboard.ts';
import { repeat, Turns } from './turns.ts';

const BEAT_MS = 1000;

/** Long enough for a few members to gather, so that hobbies have a choice to make, and too short to feel. */
const ROUND_MS = 400;

export interface Engine {
  live: LiveContext;
  /** Joins the other servers, settles what was missed while down, and starts pairing. */
  start(peerUrl: string): Promise<void>;
  /** Takes no new dates, and resolves once those running here have ended. */
  drain(): Promise<void>;
  stop(): Promise<void>;
}

function callsTo(switchboard: Switchboard, refreshHere: ServerCalls['refresh']): ServerCalls {
  return {
    dial: (userId, offer) =>
      switchboard.dial(userId, offer).catch((error: unknown) => {
        throw error instanceof BadOffer ? new Refusal(400, 'bad_offer', error.message, 'sdp') : error;
      }),
    lineIdOf: (userId) => switchboard.lineIdOf(userId),
    release: (userId) => switchboard.release(userId),
    plan: (plan) => switchboard.plan(plan),
    cut: (userId, kind, callId) => switchboard.cut(userId, kind, callId),
    hush: (userId, callId, hushed) => switchboard.hush(userId, callId, hushed),
    refresh: refreshHere,
  };
}

/** Builds this server's share of queues, dates and rooms. */
export function createEngine(
  base: Omit<Context, 'live'>,
  forwarder: Forwarder,
  refreshHere: ServerCalls['refresh'],
): Engine {
  const stopping = new AbortController();
  const logFailure = (err: unknown): void => {
    if (!stopping.signal.aborted) base.log.error({ err }, 'A change to a line could not be recorded');
  };
  const switchboard: Switchboard = new Switchboard(forwarder, {
    contact: (call, userId, contact) => void lineChanged(live, call, userId, contact).catch(logFailure),
    lineClosed: (userId) => void refresh(live, [userId]),
  });
  const cluster = new Cluster(base.settings.tokenSecret, callsTo(switchboard, refreshHere));
  const live: LiveContext = {
    ...base,
    live: createControl(() => live),
    cluster,
    switchboard,
    deadlines: new Deadlines(base.clock),
    writes: new Turns(),
    stopped: stopping.signal,
  };
  const sweep = async (): Promise<void> => {
    await Promise.all([dates.sweep(live), rooms.sweep(live)]);
  };
  const hasLines = (): boolean => switchboard.counts.lines > 0;
  let loops: Promise<void>[] = [];

  return {
    live,
    async start(peerUrl) {
      await cluster.enter(peerUrl);
      await sweep();
      loops = [
        repeat(live, BEAT_MS, () => cluster.beat()),
        repeat(live, BEAT_MS, sweep),
        // With no line open here nobody can be paired, and a round only sees to leases and closing times.
        repeat(live, ROUND_MS, async () => (hasLines() ? runRounds(live) : undefined)),
        repeat(live, BEAT_MS, async () => (hasLines() ? undefined : runRounds(live))),
      ];
    },
    async drain() {
      cluster.draining = true;
      const running = {
        host: cluster.id,
        phase: { $in: ['connecting', 'live', 'withheld', 'reveal'] as const },
      };
      do await sleep(ROUND_MS);
      while (!live.stopped.aborted && (await BlindDate.exists({ ...running, ...UNSETTLED })));
    },
    async stop() {
      stopping.abort();
      await Promise.all(loops);
      live.deadlines.clear();
      // If the database is away, the other servers strike this one off by themselves.
      await cluster.leave().catch(() => undefined);
    },
  };
}
