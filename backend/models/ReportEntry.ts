import type { ReportContext, ReportReason } from '@audio-dating/contracts/safety';
import type { DateFacts, Evidence } from '@audio-dating/contracts/staff';
import { model, Schema } from 'mongoose';

/** One telling of a report. It names no member, so that only its report needs care at a deletion. */
export interface ReportEntryRecord {
  /** A digest of the request, so that a retry finds it. */
  _id: string;
  reportId: string;
  context: ReportContext;
  reason: ReportReason;
  note: string | null;
  date: DateFacts | null;
  /** A copy, so that it outlives a block, an unmatch, an edit and a deletion. Null once the report lets it go. */
  evidence: Evidence | null;
  createdAt: Date;
}

const schema = new Schema<ReportEntryRecord>(
  {
    _id: String,
    reportId: { type: String, required: true },
    context: String,
    reason: String,
    note: String,
    date: Schema.Types.Mixed,
    evidence: Schema.Types.Mixed,
    createdAt: Date,
  },
  { versionKey: false },
);

schema.index({ reportId: 1, createdAt: 1 });

export const ReportEntry = model<ReportEntryRecord>('ReportEntry', schema);
