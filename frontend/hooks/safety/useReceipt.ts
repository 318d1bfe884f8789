import { useEffect, useSyncExternalStore } from 'react';
import { dismissReceipt, type Receipt, receipt, startReportOutbox } from '../../services/safety/reportOutbox';

const THANKS_SHOWN_MS = 20_000;

/** Keeps the member's reports going out, and gives what to tell them about the latest. */
export function useReceipt(): { receipt: Receipt | null; dismiss(): void } {
  const shown = useSyncExternalStore(receipt.subscribe, receipt.get);
  useEffect(() => startReportOutbox(), []);
  useEffect(() => {
    if (shown?.state !== 'sent') return;
    const timer = setTimeout(dismissReceipt, THANKS_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return { receipt: shown, dismiss: dismissReceipt };
}
