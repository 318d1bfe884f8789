import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { signOut } from '../../services/session';
import { space } from '../../theme';
import { IconButton, ProgressBar, Text } from '../ui';

interface StepHeaderProps {
  number: number;
  count: number;
  /** The first step has nothing behind it, and offers the way out instead. */
  onBack?(): void;
}

export function StepHeader({ number, count, onBack }: StepHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton variant="soft" icon="chevron-back" label="Back" onPress={onBack} />
      ) : (
        <IconButton variant="soft" icon="log-out-outline" label="Sign out" onPress={() => void signOut()} />
      )}
      <ProgressBar label={`Step ${number} of ${count}`} value={number / count} style={styles.progress} />
      <Text variant="label" color="secondary" aria-hidden>
        {number} of {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingHorizontal: space.xl,
  },
  progress: { flex: 1 },
});
