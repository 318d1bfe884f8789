import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

export interface Point {
  icon: IconName;
  text: string;
}

/** A few short statements, each beside its icon. */
export function PointList({ points }: { points: Point[] }): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {points.map(({ icon, text }) => (
        <View key={text} role="listitem" style={styles.point}>
          <View style={styles.badge}>
            <Icon name={icon} size={20} color="primary" />
          </View>
          <Text color="label" style={styles.words}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  words: { flex: 1 },
});
