import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../theme';
import { CallBackdrop } from './CallBackdrop';
import { useCompact } from '../../hooks/useCompact';

interface CallScreenProps {
  /** Pinned to the bottom and first for screen readers and the keyboard: the way out goes here. */
  footer?: ReactNode;
  /** Drawn over the content, and never over the footer. */
  overlay?: ReactNode;
  /** The screen reader's escape gesture. */
  onEscape?(): void;
  children?: ReactNode;
}

/** A dark page whose content scrolls above a pinned footer. */
export function CallScreen({ footer, overlay, onEscape, children }: CallScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const gap = useCompact() ? space.sm : space.xl;
  return (
    <View style={styles.screen} onAccessibilityEscape={onEscape}>
      <StatusBar style="light" />
      <CallBackdrop />
      <View
        style={[styles.footer, { paddingTop: gap, paddingBottom: insets.bottom + Math.max(gap, space.md) }]}
      >
        {footer}
      </View>
      <View style={styles.body}>
        {children ? (
          <ScrollView
            tabIndex={0}
            style={{ marginTop: insets.top }}
            contentContainerStyle={[styles.content, { gap, paddingTop: gap }]}
          >
            {children}
          </ScrollView>
        ) : null}
        {overlay}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'column-reverse' },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xl,
  },
  footer: { gap: space.sm, paddingHorizontal: space.xl },
});
