import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

export function LoadingState({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <View style={styles.state}>
      <Spinner large label={label} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.badge}>
        <Icon name={icon} size={34} color="primary" />
      </View>
      <Text level={2} variant="heading" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  error: { message: string; offline?: boolean };
  onRetry(): void;
}

/** A failed load. It is the offline state too, when the server could not be reached. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  return (
    <EmptyState
      icon={error.offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={error.offline ? 'No connection' : "That didn't load"}
      message={error.message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  badge: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  action: { marginTop: space.md, paddingHorizontal: space.xxl },
});
