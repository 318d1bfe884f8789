import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Text } from '../../ui';

/** Tells a screen reader of a change that others can see for themselves. Keep it mounted. */
export function Announcement({ message }: { message: string }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  // A browser ignores the call above, and reads the status instead.
  return (
    <Text role="status" importantForAccessibility="no" accessibilityElementsHidden style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});
