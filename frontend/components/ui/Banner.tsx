import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radius, space, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  info: { ink: 'primaryDeep', fill: 'primaryTint', icon: 'information-circle' },
  neutral: { ink: 'label', fill: 'bubble', icon: 'information-circle' },
  success: { ink: 'success', fill: 'successTint', icon: 'checkmark-circle' },
  warning: { ink: 'warningText', fill: 'warningTint', icon: 'warning' },
  error: { ink: 'dangerText', fill: 'dangerTint', icon: 'alert-circle' },
} satisfies Record<string, { ink: ColorName; fill: ColorName; icon: IconName }>;

export interface Action {
  label: string;
  onPress(): void;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, title, tone = 'info', icon, action, style }: BannerProps): ReactNode {
  const { ink, fill, icon: usualIcon } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[fill] }, style]}
    >
      <Icon name={icon ?? usualIcon} size={20} color={ink} />
      <View style={styles.words}>
        {title && (
          <Text variant="bodyStrong" color={ink}>
            {title}
          </Text>
        )}
        <Text variant={title ? 'caption' : 'label'} color={ink}>
          {message}
        </Text>
      </View>
      {action && (
        <Tappable {...action} style={styles.action}>
          <Text variant="label" color={ink} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  words: { flex: 1, paddingVertical: space.md },
  action: { maxWidth: '40%', justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
});
