import type { IsoTime } from '@audio-dating/contracts/api';
import type { BlockedEntry, ReportContext, ReportReason } from '@audio-dating/contracts/safety';
import { Report } from '../../models/Report.ts';
import { ReportEntry } from '../../models/ReportEntry.ts';
import { listBlocks } from './blocks.ts';

interface OwnSafetyRecords {
  blocks: BlockedEntry[];
  reports: { context: ReportContext; reason: ReportReason; note: string | null; at: IsoTime }[];
}

/** For the data download: what the member wrote, and nothing of whom it was about or how it was judged. */
export async function ownSafetyRecords(userId: string): Promise<OwnSafetyRecords> {
  const ids = await Report.distinct('_id', { reporterId: userId });
  const entries = await ReportEntry.find({ reportId: { $in: ids } }, '-evidence')
    .sort({ createdAt: 1 })
    .lean();
  return {
    blocks: await listBlocks(userId),
    reports: entries.map(({ context, reason, note, createdAt }) => ({
      context,
      reason,
      note,
      at: createdAt.toISOString(),
    })),
  };
}
