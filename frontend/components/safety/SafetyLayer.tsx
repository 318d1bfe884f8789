import type { ReactNode } from 'react';
import { useReceipt } from '../../hooks/safety/useReceipt';
import { useMe } from '../../hooks/useMe';
import { ReportReceipt } from './ReportReceipt';
import { WarningNotice } from './WarningNotice';

/** Sends kept reports, and shows what must outlive the screen beneath: the thanks for a report, and a warning. */
export function SafetyLayer(): ReactNode {
  const { notice } = useMe();
  const { receipt, dismiss } = useReceipt();
  if (receipt) return <ReportReceipt receipt={receipt} onDismiss={dismiss} />;
  return notice?.kind === 'warned' ? <WarningNotice reason={notice.reason} /> : null;
}
