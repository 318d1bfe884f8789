import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Text } from '../ui';

interface BubbleProps {
  mine: boolean;
  /** Text, or a player. */
  children: ReactNode;
  /** What stands under the bubble: its time, or how sending is going. */
  caption: ReactNode;
}

export function Bubble({ mine, children, caption }: BubbleProps): ReactNode {
  const isText = typeof children === 'string';
  return (
    <View style={[styles.row, mine && styles.rowMine]}>
      <View style={[styles.bubble, mine && styles.bubbleMine, !isText && styles.player]}>
        {isText ? (
          <Text selectable color={mine ? 'onPrimary' : 'text'}>
            {children}
          </Text>
        ) : (
          children
        )}
      </View>
      {caption}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: space.xxs, paddingHorizontal: space.md, paddingBottom: space.sm },
  rowMine: { alignItems: 'flex-end' },
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.hero,
    backgroundColor: colors.bubble,
  },
  bubbleMine: { backgroundColor: colors.primary },
  player: { width: 270, paddingLeft: space.sm, paddingVertical: space.sm },
});
