import { Like } from '../../models/Like.ts';
import { Match, matchesOf } from '../../models/Match.ts';
import { Message } from '../../models/Message.ts';

/** A member's own likes, matches and messages for their data download. It names nobody else. */
export async function chatExport(
  userId: string,
): Promise<Record<'likes' | 'matches' | 'messages', object[]>> {
  const [likes, matches, messages] = await Promise.all([
    Like.find({ fromUser: userId }, '-_id kind createdAt').sort('createdAt').lean(),
    Match.find(matchesOf(userId), 'source createdAt').sort('createdAt').lean(),
    Message.find({ senderId: userId }, '-_id matchId type text audioKey durationSec sentAt')
      .sort('sentAt')
      .lean(),
  ]);
  return { likes, matches: matches.map(({ _id, ...match }) => ({ id: _id, ...match })), messages };
}
