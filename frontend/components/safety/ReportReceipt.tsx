import type { ReportRequest } from '@audio-dating/contracts/safety';
import type { ReactNode } from 'react';
import type { Receipt } from '../../services/safety/reportOutbox';
import { Text } from '../ui';
import { NoticeCard } from './NoticeCard';

function betweenYou({ context, block }: ReportRequest): string {
  if (context === 'date') return "You won't be paired with this person or see them again.";
  return block
    ? "The person you reported can't see or contact you any more."
    : 'You can block them at any time.';
}

/** Says what happens next, and promises nothing that the server has not yet been told. */
function nextSteps({ report, state }: Receipt): string {
  if (state === 'sent') return `A moderator will review your report. ${betweenYou(report)}`;
  if (state === 'sending') return 'Your report is on its way to a moderator.';
  return 'Your report is saved on this device. It will go to a moderator as soon as it can be sent.';
}

export function ReportReceipt({ receipt, onDismiss }: { receipt: Receipt; onDismiss(): void }): ReactNode {
  if (receipt.state === 'refused') {
    const { note } = receipt.report;
    return (
      <NoticeCard
        icon="alert-circle"
        color="danger"
        title="Your report wasn't sent"
        message={receipt.message}
        button={{ label: 'Discard report', onPress: onDismiss }}
      >
        {note ? (
          <Text selectable color="secondary">
            Your note: {note}
          </Text>
        ) : null}
      </NoticeCard>
    );
  }
  return (
    <NoticeCard
      icon="shield-checkmark"
      color="primary"
      title="Thank you for telling us"
      message={nextSteps(receipt)}
      button={{ label: 'OK', onPress: onDismiss }}
    />
  );
}
