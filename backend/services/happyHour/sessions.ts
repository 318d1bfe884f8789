import { isDeepStrictEqual } from 'node:util';
import type { HappyHour } from '@audio-dating/contracts/live';
import { LRUCache } from 'lru-cache';
import { HappyHourSession, type HappyHourSessionRecord } from '../../models/HappyHourSession.ts';
import { lookupBy, sharedLookup } from '../../models/lookups.ts';
import { Profile } from '../../models/Profile.ts';
import type { Context } from '../context.ts';
import type { LiveContext } from '../live/liveContext.ts';
import { regionOfZone, scheduleFor, type Window, windowAt } from './schedule.ts';

const ALWAYS: Window = { startsAt: new Date(0), endsAt: null };

const regions = new LRUCache<string, string>({ max: 1000, memoMethod: (zone) => regionOfZone(zone) });

const findZone = lookupBy(Profile, ['_id'], { select: ['timeZone'] });

const findSessions = sharedLookup(
  (keys: readonly Pick<HappyHourSessionRecord, 'region' | 'startsAt'>[]) =>
    HappyHourSession.find({
      region: { $in: keys.map(({ region }) => region) },
      startsAt: { $in: keys.map(({ startsAt }) => startsAt) },
    }).lean(),
  (session, { region, startsAt }) =>
    session.region === region && isDeepStrictEqual(session.startsAt, startsAt),
);

async function regionOf(ctx: Context, userId: string): Promise<string> {
  const zone = ctx.settings.sharedRegion ?? (await findZone({ _id: userId }))?.timeZone;
  return regions.memo(zone ?? 'UTC');
}

async function windowFor(ctx: Context, region: string, at = ctx.clock.now()): Promise<Window> {
  if (ctx.settings.happyHourAlwaysOpen) return ALWAYS;
  return windowAt(await scheduleFor(region), region, at);
}

export async function happyHourFor(ctx: Context, userId: string): Promise<HappyHour> {
  const region = await regionOf(ctx, userId);
  const now = ctx.clock.now();
  const { startsAt, endsAt } = await windowFor(ctx, region, now);
  const next = endsAt && (now < startsAt ? startsAt : (await windowFor(ctx, region, endsAt)).startsAt);
  return {
    open: startsAt <= now,
    startsAt: startsAt.toISOString(),
    endsAt: endsAt?.toISOString() ?? null,
    nextStartsAt: next?.toISOString() ?? null,
    serverNow: now.toISOString(),
  };
}

/** The session that is open in the member's region, made by whoever comes first. */
export async function openSessionFor(
  live: LiveContext,
  userId: string,
): Promise<HappyHourSessionRecord | null> {
  const region = await regionOf(live, userId);
  const { startsAt, endsAt } = await windowFor(live, region);
  if (live.clock.now() < startsAt) return null;
  const [known] = await findSessions({ region, startsAt });
  if (known && isDeepStrictEqual(known.endsAt, endsAt)) return known;
  return HappyHourSession.findOneAndUpdate(
    { region, startsAt },
    { endsAt, $setOnInsert: { host: live.cluster.id } },
    { upsert: true, returnDocument: 'after' },
  ).lean();
}

/** The schedule is asked each time, so that a moderator's change applies to a session that is under way. */
export async function isOpen(ctx: Context, session: HappyHourSessionRecord): Promise<boolean> {
  const { startsAt } = await windowFor(ctx, session.region);
  return startsAt.getTime() === session.startsAt.getTime();
}

/** Takes the session's lease if its server has gone or is shutting down. True if it changed hands. */
export async function takeVacantLease(
  { cluster }: LiveContext,
  session: HappyHourSessionRecord,
): Promise<boolean> {
  const holder = await cluster.find(session.host);
  if (cluster.draining || (holder && !holder.draining)) return false;
  const { _id, host } = session;
  const { modifiedCount } = await HappyHourSession.updateOne({ _id, host }, { host: cluster.id });
  return modifiedCount === 1;
}
