import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../../theme';
import { Icon, Tappable, Text } from '../../ui';

interface DrawerProps {
  emoji: string;
  title: string;
  /** A taste of what is inside, shown while it is shut. */
  sample?: string;
  /** How many of the things inside are picked. */
  count?: number;
  children: ReactNode;
}

/** One group of a catalogue, which opens in place. */
export function Drawer({ emoji, title, sample, count = 0, children }: DrawerProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <View style={styles.drawer}>
      <Tappable
        label={count > 0 ? `${title}, ${count} picked` : title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.handle}
      >
        <View style={styles.badge}>
          <Text variant="heading">{emoji}</Text>
        </View>
        <View style={styles.words}>
          <Text variant="bodyStrong">{title}</Text>
          {sample && !open && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {sample}
            </Text>
          )}
        </View>
        {count > 0 && (
          <Text variant="label" color="onPrimary" align="center" style={styles.count}>
            {count}
          </Text>
        )}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="hint" />
      </Tappable>
      {open && <View style={styles.inside}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: { borderBottomWidth: 1, borderBottomColor: colors.border },
  handle: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: 10 },
  badge: { padding: 9, borderRadius: radius.control, backgroundColor: colors.primaryTint },
  words: { flex: 1 },
  count: {
    minWidth: 22,
    paddingVertical: space.xxs,
    paddingHorizontal: 6,
    borderRadius: radius.control,
    backgroundColor: colors.primary,
    overflow: 'hidden',
  },
  inside: { gap: space.sm, paddingTop: space.xs, paddingBottom: space.lg },
});
