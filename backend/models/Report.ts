import type { ReportContext, ReportReason } from '@audio-dating/contracts/safety';
import { model, Schema } from 'mongoose';
import { uuidField } from './fields.ts';

export interface ReportRecord {
  _id: string;
  reporterId: string;
  reportedId: string;
  context: ReportContext;
  contextId: string | null;
  reason: ReportReason;
  note: string | null;
  status: 'open' | 'actioned' | 'dismissed';
  /** Set once any part of the report is about their date, which hides the two from each other for good. */
  dateId: string | null;
  /** The files among its evidence, which are not erased while it holds them. */
  heldKeys: string[];
  createdAt: Date;
}

const schema = new Schema<ReportRecord>(
  {
    _id: uuidField,
    reporterId: { type: String, required: true },
    reportedId: { type: String, required: true },
    context: { type: String, required: true },
    contextId: { type: String, default: null },
    reason: { type: String, required: true },
    note: { type: String, default: null },
    status: { type: String, default: 'open' },
    dateId: { type: String, default: null },
    heldKeys: [String],
    createdAt: { type: Date, required: true },
  },
  { versionKey: false },
);

schema.index({ reporterId: 1, reportedId: 1 });

export const Report = model<ReportRecord>('Report', schema);
