import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../../hooks/useOnline';
import { colors, size, space } from '../../theme';
import { Icon, Text, ToastHost } from '../ui';

/** The phone-width column, with the offline banner above the pages and toasts over them. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const online = useOnline();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        {!online && (
          <View role="alert" style={[styles.offline, { paddingTop: insets.top + space.sm }]}>
            <Icon name="cloud-offline-outline" size={16} color="warningText" />
            <Text variant="label" color="warningText" style={styles.offlineText}>
              You're offline. Reconnecting…
            </Text>
          </View>
        )}
        <SafeAreaInsetsContext.Provider value={online ? insets : { ...insets, top: 0 }}>
          <View style={styles.pages}>
            {children}
            <ToastHost />
          </View>
        </SafeAreaInsetsContext.Provider>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.primaryTint },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  pages: { flex: 1 },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
    backgroundColor: colors.warningTint,
  },
  offlineText: { flexShrink: 1 },
});
