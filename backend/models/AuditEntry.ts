import type { AuditAction } from '@audio-dating/contracts/staff';
import { model, Schema } from 'mongoose';
import { uuidField } from './fields.ts';

export interface AuditEntryRecord {
  _id: string;
  action: AuditAction;
  /** Null for the server's own action. */
  staffId: string | null;
  memberId: string | null;
  detail: string | null;
  at: Date;
}

const text = { type: String, default: null };

const schema = new Schema<AuditEntryRecord>(
  { _id: uuidField, action: String, staffId: text, memberId: text, detail: text, at: Date },
  { versionKey: false },
);

schema.index({ at: -1, _id: 1 });
schema.index({ memberId: 1, at: -1 });
schema.index({ staffId: 1 });

export const AuditEntry = model<AuditEntryRecord>('AuditEntry', schema);
