import type { ReportRequest } from '@audio-dating/contracts/safety';
import { nanoid } from '@reduxjs/toolkit';
import { ApiFailure } from '../ApiFailure';
import { online } from '../connectivity';
import { http } from '../http';
import { beforeSignOut } from '../session';
import { createSignal } from '../signal';
import { StoredItems } from '../StoredItems';
import { createTurns } from '../turns';
import { refreshWhoIsVisible } from './refreshWhoIsVisible';

const RETRY_MS = 15_000;

type KeptReport = ReportRequest & { clientId: string };

/** What the member is told about a report that they submitted. `waiting` is kept on the device, to be sent later. */
export type Receipt = { report: KeptReport } & (
  { state: 'sending' | 'sent' | 'waiting' } | { state: 'refused'; message: string }
);

export const receipt = createSignal<Receipt | null>(null);

/** The reports that are kept on the device, and would go with it at sign-out. */
export const keptReports = new StoredItems<KeptReport>('reports');

const inTurn = createTurns();
let retry: ReturnType<typeof setTimeout> | undefined;

function retryLater(): void {
  clearTimeout(retry);
  retry = setTimeout(sendKeptReports, RETRY_MS);
}

/** Updates the receipt on show. One that the member has put away stays away. */
function updateReceipt(report: KeptReport, state: 'sent' | 'waiting'): void {
  if (receipt.get()?.report.clientId === report.clientId) receipt.set({ report, state });
}

async function send(report: ReportRequest): Promise<void> {
  await http.post('/reports', report);
  refreshWhoIsVisible();
}

async function sendOne(report: KeptReport): Promise<void> {
  try {
    await send(report);
    updateReceipt(report, 'sent');
    await keptReports.remove(report.clientId);
  } catch (error) {
    if (error instanceof ApiFailure && (error.status === 400 || error.status === 404)) {
      // It stays kept until the member has seen this, so that their note is not lost.
      receipt.set({ report, state: 'refused', message: error.message });
      return;
    }
    updateReceipt(report, 'waiting');
    retryLater();
  }
}

/** The newest goes first, since the member may be waiting for its receipt. */
function sendKeptReports(): Promise<void> {
  return inTurn(async () => {
    if (!(await keptReports.refresh())) retryLater();
    for (const report of [...keptReports.items.get().values()].reverse()) await sendOne(report);
  });
}

/** Resolves once the report is safe: kept on the device or, where the device cannot keep it, with the server. */
export async function submitReport(request: ReportRequest): Promise<void> {
  const report = { ...request, clientId: nanoid() };
  if (!(await keptReports.put(report.clientId, report))) {
    await keptReports.remove(report.clientId);
    await send(report);
    return receipt.set({ report, state: 'sent' });
  }
  receipt.set({ report, state: online.get() ? 'sending' : 'waiting' });
  void sendKeptReports();
}

export function dismissReceipt(): void {
  const shown = receipt.get();
  receipt.set(null);
  if (shown?.state === 'refused') void keptReports.remove(shown.report.clientId);
}

/** Sends what an earlier run left, and again whenever the server is back. Returns the way to stop. */
export function startReportOutbox(): () => void {
  const stops = [online.subscribe((up) => up && void sendKeptReports()), beforeSignOut(sendKeptReports)];
  void sendKeptReports();
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retry);
    receipt.set(null);
  };
}
