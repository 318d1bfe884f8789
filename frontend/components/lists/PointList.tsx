import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

export interface Point {
  icon: IconName;
  text: string;
  /** Makes `text` a title, with this in smaller type under it. */
  detail?: string;
}

/** A few short statements, each beside its icon. */
export function PointList({ points }: { points: Point[] }): ReactNode {
  return (
    <View role="list" style={styles.list}>
      {points.map(({ icon, text, detail }) => (
        <View key={text} role="listitem" style={styles.point}>
          <View style={styles.badge}>
            <Icon name={icon} size={20} color="primary" />
          </View>
          <View style={styles.words}>
            {detail ? <Text variant="bodyStrong">{text}</Text> : <Text color="label">{text}</Text>}
            {detail && (
              <Text variant="caption" color="secondary">
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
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
