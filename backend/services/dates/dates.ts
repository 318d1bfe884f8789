import { BlindDate, type BlindDateRecord, findDate } from '../../models/BlindDate.ts';
import { createMatch } from '../chat/matches.ts';
import { newPlace } from '../happyHour/places.ts';
import { partnerOf, seatOf } from '../live/callRules.ts';
import { Calls } from '../live/calls.ts';
import type { LiveContext } from '../live/liveContext.ts';
import { afterDate, isFinishedFor, toLateReveal } from '../live/seatRules.ts';
import { changeSeat, withoutDeadSocket } from '../live/seats.ts';
import { profileFor } from '../profiles/views.ts';
import { applyToDate, canMatch, type DateCommand, isReportSheetOpen, isTalking } from './dateRules.ts';
import { endedReasonOf } from './dateView.ts';

function silencedOn(date: BlindDateRecord): string[] {
  if (isReportSheetOpen(date) || date.seatA.closingAt || date.seatB.closingAt) return date.members;
  return date.members.filter((userId) => seatOf(date, userId).muted);
}

async function announceTo(
  live: LiveContext,
  userId: string,
  before: BlindDateRecord,
  date: BlindDateRecord,
): Promise<void> {
  const dateId = date._id;
  if (isTalking(before) && !isTalking(date)) {
    live.notify.send(userId, 'date:ended', { dateId, reason: endedReasonOf(date) });
  }
  if (date.phase !== 'reveal' || before.phase === 'reveal' || !date.decideBy) return;
  if (before.phase === 'withheld') await changeSeat(userId, (seat) => toLateReveal(seat, date));
  const profile = await profileFor(live, userId, partnerOf(date, userId));
  if (!profile) return;
  const decideBy = date.decideBy.toISOString();
  live.notify.send(userId, 'reveal:ready', { dateId, profile, decideBy, canMatch: canMatch(date, userId) });
}

async function moveOn(live: LiveContext, userId: string, date: BlindDateRecord): Promise<void> {
  await changeSeat(userId, async (seat) =>
    seat.callId === date._id
      ? afterDate(withoutDeadSocket(live, seat), date, await newPlace(live, userId))
      : seat,
  );
}

export async function settleDate(live: LiveContext, date: BlindDateRecord): Promise<void> {
  if (date.outcome === 'match') await createMatch(live, date.userA, date.userB, 'happyHour');
  const finished = date.members.filter((userId) => isFinishedFor(date, userId));
  await Promise.all(finished.map((userId) => moveOn(live, userId, date)));
}

export const dates = new Calls<BlindDateRecord, DateCommand>({
  name: 'date',
  model: BlindDate,
  find: findDate,
  apply: ({ settings }, date, command, now) =>
    applyToDate(date, command, { now, revealSeconds: settings.revealSeconds }),
  audio: (date, now) => ({
    kind: 'date',
    members: isTalking(date) ? date.members : [],
    silenced: silencedOn(date),
    forMs: Math.max(1, date.endsAt.getTime() - now.getTime()),
  }),
  async announce(live, before, date) {
    await Promise.all(date.members.map((userId) => announceTo(live, userId, before, date)));
  },
  settle: settleDate,
});
