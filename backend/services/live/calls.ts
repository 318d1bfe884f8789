import { isDeepStrictEqual } from 'node:util';
import type { Model } from 'mongoose';
import { type CallRecord, UNSETTLED } from '../../models/callSeat.ts';
import { collectionOf } from '../../models/versioned.ts';
import { notFound } from '../refusal.ts';
import { secondsAfter, type UpkeepCommand } from './callRules.ts';
import type { LiveContext } from './liveContext.ts';
import type { CallPlan } from './switchboard.ts';

/** What makes a date a date, and a room a room. */
export interface CallKind<Call extends CallRecord, Command> {
  name: string;
  model: Model<Call>;
  find(key: { _id: string }): Promise<Call | null>;
  apply(live: LiveContext, call: Call, command: Command | UpkeepCommand, now: Date): Call;
  audio(call: Call, now: Date): Omit<CallPlan, 'id' | 'version'>;
  /** Tells the members of a change. It runs once, on the server that committed it. */
  announce?(live: LiveContext, before: Call, after: Call): Promise<void>;
  /** Brings seats and matches into line with the call. It is run again after a crash, so it must be repeatable. */
  settle(live: LiveContext, call: Call): Promise<void>;
}

/** Deadlines this near get a timer. Later ones get theirs from a later sweep. */
const TIMER_HORIZON_SEC = 3;

export async function refresh(live: LiveContext, userIds: string[]): Promise<void> {
  await live.cluster.callAll('refresh', userIds);
}

/** Stores dates or rooms, and carries out what follows from each change. */
export class Calls<Call extends CallRecord, Command> {
  constructor(private readonly kind: CallKind<Call, Command>) {}

  async commit(live: LiveContext, id: string, command: Command | UpkeepCommand): Promise<Call> {
    const now = live.clock.now();
    const [before, call] = await live.writes.take(id, () => this.write(live, id, command, now));
    if (call === before && !call.dueAt) return call;
    await this.connect(live, call);
    if (call !== before) await this.kind.announce?.(live, before, call);
    await this.kind.settle(live, call);
    if (this.kind.audio(call, now).members.length === 0 && call.dueAt && call.dueAt <= now) {
      await this.kind.model.updateOne({ _id: id, dueAt: call.dueAt }, { dueAt: null });
    }
    await refresh(live, call.members);
    return call;
  }

  /** Has the call's server make its audio agree with it. If that server has gone, its successor will. */
  async connect(live: LiveContext, call: Call): Promise<void> {
    const plan = { id: call._id, version: call.version, ...this.kind.audio(call, live.clock.now()) };
    await live.cluster.call(call.host, 'plan', plan).catch((err: unknown) => {
      if (call.host === live.cluster.id) throw err;
    });
    if (call.host === live.cluster.id) this.arm(live, call);
  }

  /** Takes over the calls of servers that have gone, and sets timers for what is soon due or overdue here. */
  async sweep(live: LiveContext): Promise<void> {
    const { model } = this.kind;
    const hosted = model as unknown as Model<CallRecord>;
    const { cluster } = live;
    // Without a condition on `host` the index is not used, and every call ever held is read.
    const hosts = await hosted.distinct('host', { host: { $gt: '' }, ...UNSETTLED });
    for (const from of hosts) {
      if (cluster.draining || (await cluster.find(from))) continue;
      const orphans = await hosted.distinct('_id', { host: from, ...UNSETTLED });
      await Promise.all(
        orphans.map((id) => this.commit(live, id, { type: 'adopt', from, host: cluster.id })),
      );
    }
    if (!hosts.includes(cluster.id)) return;
    const dueAt = { ...UNSETTLED.dueAt, $lte: secondsAfter(live.clock.now(), TIMER_HORIZON_SEC) };
    for (const call of await model.find({ host: cluster.id, dueAt }).lean<Call[]>()) this.arm(live, call);
  }

  private arm(live: LiveContext, { _id, dueAt }: Call): void {
    if (!dueAt || dueAt > secondsAfter(live.clock.now(), TIMER_HORIZON_SEC)) return;
    live.deadlines.set(_id, dueAt, () => {
      this.commit(live, _id, { type: 'tick' }).catch((err: unknown) => {
        if (!live.stopped.aborted) live.log.error({ err }, `A ${this.kind.name}'s deadline is late`);
      });
    });
  }

  /** A conditional update, so that of two racing commands the loser is applied to the winner's result. */
  private async write(
    live: LiveContext,
    id: string,
    command: Command | UpkeepCommand,
    now: Date,
  ): Promise<[Call, Call]> {
    const { model, name, find } = this.kind;
    for (;;) {
      const before = await find({ _id: id });
      if (!before) throw notFound(name);
      const changed = this.kind.apply(live, before, command, now);
      if (isDeepStrictEqual(before, changed)) return [before, before];
      const call = { ...changed, version: before.version + 1 };
      const { matchedCount } = await collectionOf(model).replaceOne(
        { _id: id, version: before.version },
        call,
      );
      if (matchedCount === 1) return [before, call];
    }
  }
}
