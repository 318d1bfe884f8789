import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { live } from '../../services/live/liveClient';
import { BlockDialog } from '../safety/BlockDialog';
import { Button, IconButton } from '../ui';

/** Report and Block after a date: icons in a light header, or words on a dark screen. */
export function SafetyActions({ dateId, onDark = false }: { dateId: string; onDark?: boolean }): ReactNode {
  const [blocking, setBlocking] = useState(false);
  const actions = [
    { label: 'Report', icon: 'flag-outline', onPress: () => live.openReport() },
    { label: 'Block', icon: 'ban-outline', onPress: () => setBlocking(true) },
  ] as const;

  return (
    <View style={styles.row}>
      {actions.map((action) =>
        onDark ? (
          <Button key={action.label} compact variant="linkOnDark" {...action} />
        ) : (
          <IconButton key={action.label} {...action} />
        ),
      )}
      <BlockDialog
        visible={blocking}
        target={{ dateId }}
        onClose={() => setBlocking(false)}
        onBlocked={() => {
          setBlocking(false);
          live.cutOff(dateId);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
