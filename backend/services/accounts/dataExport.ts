import { Readable } from 'node:stream';
import { ZipArchive } from 'archiver';
import { BlindDate } from '../../models/BlindDate.ts';
import { Profile } from '../../models/Profile.ts';
import { Report } from '../../models/Report.ts';
import { User } from '../../models/User.ts';
import { chatExport } from '../chat/chatExport.ts';
import type { Context } from '../context.ts';
import { type OwnFile, ownFiles } from '../media/files.ts';
import { toOwnProfile } from '../profiles/views.ts';
import { listBlocks } from '../safety/blocks.ts';
import { listPasskeys } from './passkeys.ts';

const README = `This is your Audio Dating data.

The .json files are plain text, and times in them are in UTC. Your photos and recordings are in
the media folder, each named by the key that profile.json or messages.json gives for it.

It holds what you wrote, recorded and chose. It leaves out other people's messages and choices,
who your blind dates were with, and reports that others made.
`;

/** The member's own side of each date: never who it was with, how it ended or what the other chose. */
async function ownDates(userId: string): Promise<object[]> {
  const dates = await BlindDate.find({ members: userId, phase: { $ne: 'void' } })
    .sort('startedAt')
    .lean();
  return dates.map(({ startedAt, endedAt, userA, seatA, seatB }) => ({
    startedAt,
    endedAt,
    yourDecision: (userA === userId ? seatA : seatB).decision,
  }));
}

async function gatherRecords(userId: string): Promise<Record<string, unknown>> {
  const user = await User.findById(userId).orFail().lean();
  const { authId: email, birthDate, ageRefused, status, notice, verified, termsAcceptedAt, createdAt } = user;
  const profile = await Profile.findById(userId).lean();
  return {
    account: { email, birthDate, ageRefused, status, notice, verified, termsAcceptedAt, createdAt },
    passkeys: await listPasskeys(userId),
    profile: profile && { ...toOwnProfile(profile), cityCentre: { lat: profile.lat, lng: profile.lng } },
    dates: await ownDates(userId),
    ...(await chatExport(userId)),
    blocks: await listBlocks(userId),
    reports: await Report.find({ reporterId: userId }, '-_id context reason note createdAt').lean(),
  };
}

/** Opens the file only when the zip reaches it, so that one is open at a time. */
async function* contentOf(file: OwnFile): AsyncGenerator<Buffer> {
  yield* (await file.open()) ?? [];
}

/** "Download my data": a zip of readable JSON and the member's own media, made as it is read. */
export async function exportData(ctx: Context, userId: string): Promise<Readable> {
  const [records, files] = await Promise.all([gatherRecords(userId), ownFiles(ctx, userId)]);
  const zip = new ZipArchive();
  const fail = (error: Error): void => void zip.destroy(error);

  zip.append(README, { name: 'README.txt' });
  for (const [name, record] of Object.entries(records)) {
    zip.append(JSON.stringify(record, null, 2), { name: `${name}.json` });
  }
  for (const file of files) {
    const content = Readable.from(contentOf(file), { objectMode: false }).on('error', fail);
    zip.once('close', () => content.destroy());
    zip.append(content, { name: `media/${file.kind}/${file.key}.${file.extension}`, store: true });
  }
  zip.finalize().catch(fail);
  return zip;
}
