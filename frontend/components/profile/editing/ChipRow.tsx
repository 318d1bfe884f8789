import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

interface ChipRowProps {
  label: string;
  onContentSizeChange?(): void;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

/** Chips in one line that runs to the screen's edges. Its height never changes, so nothing moves under a thumb. */
export function ChipRow({ label, ...rest }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      {...rest}
      horizontal
      testID="chip-row"
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.xl },
  chips: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.xs },
});
