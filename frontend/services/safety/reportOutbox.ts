import type { ReportRequest } from '@audio-dating/contracts/safety';
import { nanoid } from '@reduxjs/toolkit';
import { accountStorage } from '../accountStorage';
import { ApiFailure } from '../ApiFailure';
import { online } from '../connectivity';
import { http } from '../http';
import { beforeSignOut } from '../session';
import { createSignal } from '../signal';
import { refreshWhoIsVisible } from './refreshWhoIsVisible';

const KEPT = 'reports';
const RETRY_MS = 15_000;

/** What the member is told about a report that they submitted. `waiting` is kept on the device, to be sent later. */
export type Receipt = { report: ReportRequest } & (
  { state: 'sending' | 'sent' | 'waiting' } | { state: 'refused'; message: string }
);

export const receipt = createSignal<Receipt | null>(null);

/** How many reports are kept on the device, and would go with it at sign-out. */
export const unsentReports = createSignal(0);

let lastChange: Promise<unknown> = Promise.resolve();
let sending: Promise<void> = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

const kept = async (): Promise<ReportRequest[]> => (await accountStorage.get<ReportRequest[]>(KEPT)) ?? [];

/** Changes take turns, so that none overwrites another. */
function changeKept(change: (reports: ReportRequest[]) => ReportRequest[]): Promise<void> {
  const done = lastChange.then(async () => {
    const reports = change(await kept());
    await accountStorage.set(KEPT, reports);
    unsentReports.set(reports.length);
  });
  lastChange = done.catch(() => {});
  return done;
}

function forget({ clientId }: ReportRequest): Promise<void> {
  return changeKept((reports) => reports.filter((report) => report.clientId !== clientId));
}

/** Updates the receipt on show. One that the member has put away stays away. */
function updateReceipt(report: ReportRequest, state: 'sent' | 'waiting'): void {
  if (receipt.get()?.report.clientId === report.clientId) receipt.set({ report, state });
}

async function send(report: ReportRequest): Promise<void> {
  await http.post('/reports', report);
  refreshWhoIsVisible();
}

async function sendOne(report: ReportRequest): Promise<void> {
  try {
    await send(report);
    updateReceipt(report, 'sent');
    await forget(report);
  } catch (error) {
    if (error instanceof ApiFailure && (error.status === 400 || error.status === 404)) {
      // It stays kept until the member has seen this, so that their note is not lost.
      receipt.set({ report, state: 'refused', message: error.message });
      return;
    }
    updateReceipt(report, 'waiting');
    clearTimeout(retry);
    retry = setTimeout(sendKeptReports, RETRY_MS);
  }
}

function sendKeptReports(): Promise<void> {
  sending = sending
    .then(async () => {
      for (const report of await kept()) await sendOne(report);
    })
    .catch(() => {});
  return sending;
}

/** Resolves once the report is safe: kept on the device or, where the device cannot keep it, with the server. */
export async function submitReport(request: ReportRequest): Promise<void> {
  const report = { ...request, clientId: nanoid() };
  try {
    await changeKept((reports) => [report, ...reports]);
  } catch {
    await send(report);
    return receipt.set({ report, state: 'sent' });
  }
  receipt.set({ report, state: online.get() ? 'sending' : 'waiting' });
  void sendKeptReports();
}

export function dismissReceipt(): void {
  const shown = receipt.get();
  receipt.set(null);
  if (shown?.state === 'refused') void forget(shown.report);
}

/** Sends what an earlier run left, and again whenever the server is back. Returns the way to stop. */
export function startReportOutbox(): () => void {
  const stops = [online.subscribe((up) => up && void sendKeptReports()), beforeSignOut(sendKeptReports)];
  // Counts what an earlier run left.
  changeKept((reports) => reports).catch(() => {});
  void sendKeptReports();
  return () => {
    stops.forEach((stop) => stop());
    clearTimeout(retry);
    receipt.set(null);
    unsentReports.set(0);
  };
}
