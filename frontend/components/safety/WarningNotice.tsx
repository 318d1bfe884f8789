import type { ReactNode } from 'react';
import { useAuthOptions } from '../../hooks/useAuthOptions';
import { useAcknowledgeWarning } from '../../hooks/safety/useAcknowledgeWarning';
import { FieldError, Text } from '../ui';
import { NoticeCard } from './NoticeCard';

export function WarningNotice({ reason }: { reason: string }): ReactNode {
  const contactEmail = useAuthOptions()?.contactEmail;
  const acknowledge = useAcknowledgeWarning();
  return (
    <NoticeCard
      icon="warning"
      color="warningText"
      title="A warning from our moderators"
      message={reason}
      button={{ label: 'I understand', busy: acknowledge.isPending, onPress: () => acknowledge.mutate() }}
    >
      <Text selectable variant="caption" color="secondary">
        If it happens again, your account may be suspended.
        {contactEmail && ` If this is a mistake, write to ${contactEmail}.`}
      </Text>
      <FieldError message={acknowledge.error?.message} />
    </NoticeCard>
  );
}
