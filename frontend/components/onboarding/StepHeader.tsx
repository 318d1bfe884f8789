import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { SignOutDialog } from '../signIn/SignOutDialog';
import { Button, IconButton, ProgressBar, Text } from '../ui';

interface StepHeaderProps {
  number: number;
  count: number;
  /** The first step has nothing behind it, and offers the way out instead. */
  onBack?(): void;
}

/** An account that was never finished holds personal data too, so it can be deleted from here. */
function WayOut(): ReactNode {
  const navigation = useNavigation();
  const [asking, setAsking] = useState(false);
  function deleteInstead(): void {
    setAsking(false);
    navigation.navigate('DeleteAccount');
  }
  return (
    <>
      <IconButton variant="soft" icon="log-out-outline" label="Sign out" onPress={() => setAsking(true)} />
      <SignOutDialog visible={asking} onClose={() => setAsking(false)}>
        <Button variant="dangerLink" label="Delete my account instead" onPress={deleteInstead} />
      </SignOutDialog>
    </>
  );
}

export function StepHeader({ number, count, onBack }: StepHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {onBack ? <IconButton variant="soft" icon="chevron-back" label="Back" onPress={onBack} /> : <WayOut />}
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
