import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ColorName, colors, radius, shadows, space } from '../../theme';
import { Button, type ButtonProps, Icon, type IconName, Text } from '../ui';

interface NoticeCardProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
  button: ButtonProps;
  children?: ReactNode;
}

/** A notice over the top of any screen. It is no modal and stays in the upper half, so it never covers Leave. */
export function NoticeCard({ icon, color, title, message, button, children }: NoticeCardProps): ReactNode {
  const insets = useSafeAreaInsets();
  useEffect(() => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`), [title, message]);
  return (
    <View role="alert" style={[styles.card, { top: insets.top + space.md }]}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <Icon name={icon} size={24} color={color} />
          <Text level={2} variant="heading" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text color="label">{message}</Text>
        {children}
      </ScrollView>
      <Button compact variant="tint" {...button} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.raised,
    position: 'absolute',
    left: space.md,
    right: space.md,
    maxHeight: '48%',
    zIndex: 90,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.sm, padding: space.lg, paddingBottom: space.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
  button: { marginHorizontal: space.lg, marginBottom: space.lg },
});
