import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, size, space } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Without it the header is a tab's: a large title on the left. */
  onBack?(): void;
  right?: ReactNode;
}

export function Header({ title, onBack, right }: HeaderProps): ReactNode {
  return (
    <View style={[styles.bar, !onBack && styles.tabBar]}>
      {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      <Text
        level={1}
        variant={onBack ? 'heading' : 'title'}
        align={onBack && 'center'}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.right}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabBar: { paddingLeft: space.lg },
  title: { flex: 1 },
  right: { minWidth: size.touch, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
