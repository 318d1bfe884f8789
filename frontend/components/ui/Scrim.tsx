import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';

/** The dimmed ground behind a sheet. It takes no focus, since the sheet has a Close button. */
export function Scrim({ onPress }: { onPress(): void }): ReactNode {
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={onPress}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    />
  );
}

const styles = StyleSheet.create({ scrim: { backgroundColor: colors.scrim } });
