import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/live/useAnnouncement';
import { colors, radius, space } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

export interface StatusPillProps {
  icon: IconName;
  text: string;
  trouble?: boolean;
  /** Follows the text and is not announced, so it may tick. */
  children?: ReactNode;
}

export function StatusPill({ icon, text, trouble = false, children }: StatusPillProps): ReactNode {
  const ink = trouble ? 'warningText' : 'onDark';
  useAnnouncement(text);
  return (
    <View style={[styles.pill, trouble && styles.trouble]}>
      <Icon name={icon} size={16} color={ink} />
      <Text role="status" variant="label" color={ink} style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    backgroundColor: colors.glass,
  },
  trouble: { backgroundColor: colors.warningTint },
  text: { flexShrink: 1 },
});
