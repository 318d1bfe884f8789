import type { PasskeyEntry } from '@audio-dating/contracts/account';
import { useState, type ReactNode } from 'react';
import {
  Button,
  Dialog,
  EmptyState,
  ErrorState,
  FieldError,
  IconButton,
  ListRow,
  LoadingState,
  Screen,
} from '../../components/ui';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '../../hooks/account/usePasskeys';
import { passkeysSupported } from '../../services/account/passkeys';

const day = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short', year: 'numeric' });

function PasskeyRow({ passkey, onRemove }: { passkey: PasskeyEntry; onRemove(): void }): ReactNode {
  const added = day.format(new Date(passkey.createdAt));
  return (
    <ListRow
      icon="key-outline"
      label={`Added ${added}`}
      detail={passkey.lastUsedAt ? `Last used ${day.format(new Date(passkey.lastUsedAt))}` : 'Not used yet'}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="danger"
          label={`Remove the passkey added ${added}`}
          onPress={onRemove}
        />
      }
    />
  );
}

export function PasskeysScreen(): ReactNode {
  const passkeys = usePasskeys();
  const adding = useAddPasskey();
  const removing = useRemovePasskey();
  const [toRemove, setToRemove] = useState<string | null>(null);
  const supported = passkeysSupported();

  function closeDialog(): void {
    setToRemove(null);
    removing.reset();
  }

  return (
    <Screen
      title="Passkeys"
      ground="page"
      footer={
        <>
          <FieldError message={supported ? adding.error?.message : "This device can't make passkeys."} />
          <Button
            label="Add a passkey"
            icon="add"
            disabled={!supported}
            busy={adding.isPending}
            onPress={() => adding.mutate()}
          />
        </>
      }
    >
      {passkeys.isPending && <LoadingState />}
      {passkeys.isLoadingError && (
        <ErrorState error={passkeys.error} onRetry={() => void passkeys.refetch()} />
      )}
      {passkeys.data?.length === 0 && (
        <EmptyState
          icon="key-outline"
          title="No passkeys yet"
          message="Add one to sign in with your face, fingerprint or screen lock instead of an email code."
        />
      )}
      {passkeys.data?.map((passkey) => (
        <PasskeyRow key={passkey.id} passkey={passkey} onRemove={() => setToRemove(passkey.id)} />
      ))}
      <Dialog
        visible={toRemove !== null}
        title="Remove this passkey?"
        message="It will no longer sign you in. You can always use an email code."
        error={removing.error?.message}
        confirm={{
          label: 'Remove',
          variant: 'danger',
          busy: removing.isPending,
          onPress: () => toRemove && removing.mutate(toRemove, { onSuccess: closeDialog }),
        }}
        onClose={closeDialog}
      />
    </Screen>
  );
}
