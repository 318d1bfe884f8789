import type { IsoTime } from './api.ts';

export const REPORT_REASONS = ['offensive', 'harassment', 'fake', 'scam', 'underage', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REASON_LABELS: Record<ReportReason, string> = {
  offensive: 'Offensive',
  harassment: 'Harassment',
  fake: 'Fake profile',
  scam: 'Scam',
  underage: 'Under 18',
  other: 'Something else',
};

export const REPORT_CONTEXTS = ['date', 'chat', 'profile', 'room'] as const;
export type ReportContext = (typeof REPORT_CONTEXTS)[number];

/** The body of `POST /reports`. `contextId` is the date's, match's or room's id; a profile takes `reportedId`. */
export interface ReportRequest {
  context: ReportContext;
  contextId?: string;
  reportedId?: string;
  reason: ReportReason;
  note?: string;
  block?: boolean;
  /** Chosen by the app, so that sending the report again adds nothing. */
  clientId?: string;
}

export type ReportTarget = Pick<ReportRequest, 'context' | 'contextId' | 'reportedId'>;

export type BlockRequest = { blockedId: string } | { dateId: string };

/** An item of `GET /blocks`. Someone blocked from a date is labelled "Blind date". */
export interface BlockedEntry {
  id: string;
  label: string;
  at: IsoTime;
}
