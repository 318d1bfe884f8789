import { starterAt } from '@audio-dating/contracts/starters';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLive } from '../../hooks/live/useLive';
import { live } from '../../services/live/liveClient';
import { colors, radius, space } from '../../theme';
import { useCompact } from '../../hooks/useCompact';
import { IconButton, Text } from '../ui';

/** A question that both people see. It is not announced, so that a screen reader does not talk over the date. */
export function StarterCard({ turn }: { turn: number }): ReactNode {
  const connected = useLive((view) => view.connected);
  const compact = useCompact();
  return (
    <View style={[styles.card, compact && styles.compact]}>
      <View style={styles.words}>
        <Text variant={compact ? 'tiny' : 'label'} color="lilac">
          You both see this. Use it or not.
        </Text>
        <Text testID="starter" variant={compact ? 'bodyStrong' : 'heading'} color="onDark">
          {starterAt(turn)}
        </Text>
      </View>
      <IconButton
        variant="glass"
        icon="arrow-forward"
        label="Next question"
        disabled={!connected}
        onPress={() => live.nextStarter()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Tall enough for the longest question, so that turning to it moves nothing.
  card: {
    alignSelf: 'stretch',
    minHeight: 128,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.veil,
  },
  compact: { minHeight: 88, gap: space.sm, padding: space.md },
  words: { flex: 1, gap: space.xs },
});
