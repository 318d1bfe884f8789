import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../components/lists/PagedList';
import { Button, Dialog, EmptyState, ListRow, Screen } from '../../components/ui';
import { useBlocks, useUnblock } from '../../hooks/safety/useBlocks';
import { momentText } from '../../services/safety/momentText';
import { space } from '../../theme';

export function BlockedListScreen(): ReactNode {
  const blocks = useBlocks();
  const unblock = useUnblock();
  const [chosenId, choose] = useState<string | null>(null);
  const close = (): void => {
    choose(null);
    unblock.reset();
  };

  return (
    <Screen title="Blocked list" ground="page" scroll={false}>
      <PagedList
        query={blocks}
        label="Loading your blocked list"
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        renderItem={({ item: { id, label, at } }) => (
          <View style={styles.row}>
            <ListRow
              label={label}
              detail={momentText(at)}
              trailing={<Button compact variant="tint" label="Unblock" onPress={() => choose(id)} />}
            />
          </View>
        )}
        empty={
          <EmptyState
            icon="shield-checkmark-outline"
            title="Nobody is blocked"
            message="You can block someone from their profile, your chat or Recent dates."
          />
        }
      />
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

const styles = StyleSheet.create({ list: { padding: space.lg }, row: { paddingBottom: space.md } });
