import { type ReactNode, useState } from 'react';
import { Button, Dialog, EmptyState, ErrorState, ListRow, LoadingState, Screen } from '../../components/ui';
import { useBlocks, useUnblock } from '../../hooks/safety/useBlocks';
import { momentText } from '../../services/safety/momentText';

export function BlockedListScreen(): ReactNode {
  const { data: entries, error, refetch } = useBlocks();
  const unblock = useUnblock();
  const [chosenId, choose] = useState<string | null>(null);
  const close = (): void => {
    choose(null);
    unblock.reset();
  };

  return (
    <Screen title="Blocked list" ground="page">
      {!entries && (error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />)}
      {entries?.length === 0 && (
        <EmptyState
          icon="shield-checkmark-outline"
          title="Nobody is blocked"
          message="You can block someone from their profile, your chat or Recent dates."
        />
      )}
      {entries?.map(({ id, label, at }) => (
        <ListRow
          key={id}
          label={label}
          detail={momentText(at)}
          trailing={<Button compact variant="tint" label="Unblock" onPress={() => choose(id)} />}
        />
      ))}
      <Dialog
        visible={chosenId !== null}
        title="Unblock this person?"
        message="You may see each other in Discover again, unless you had matched or a date was reported. You still won't be paired in Happy Hour."
        error={unblock.error?.message}
        confirm={{
          label: 'Unblock',
          busy: unblock.isPending,
          onPress: () => chosenId && unblock.mutate(chosenId, { onSuccess: close }),
        }}
        onClose={close}
      />
    </Screen>
  );
}
