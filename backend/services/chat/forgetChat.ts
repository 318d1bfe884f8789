import { randomUUID } from 'node:crypto';
import { Match, matchesOf, partnerIn, sideOf } from '../../models/Match.ts';
import { Message } from '../../models/Message.ts';
import { User } from '../../models/User.ts';

/**
 * Takes a deleted member out of their threads. One that its other member can still read keeps its text under an id
 * that leads nowhere; the rest are erased. While `reportable`, their own id stays in its place, so that a report of
 * the thread still finds them. Safe to repeat.
 */
export async function forgetChat(userId: string, { reportable }: { reportable: boolean }): Promise<void> {
  for (const match of await Match.find(matchesOf(userId)).lean()) {
    const matchId = match._id;
    if (!(await User.exists({ _id: partnerIn(match, userId), status: { $ne: 'deleted' } }))) {
      await Message.deleteMany({ matchId });
      await Match.deleteOne({ _id: matchId });
      continue;
    }
    const theirs = { senderId: userId, matchId };
    if (match.unmatchedAt) await Message.deleteMany(theirs);
    else await Message.updateMany(theirs, { audioKey: null, waveform: [] });
    if (reportable) continue;
    const nobody = randomUUID();
    await Message.updateMany(theirs, { senderId: nobody });
    await Match.updateOne({ _id: matchId }, { [`user${sideOf(match, userId)}`]: nobody });
  }
}
