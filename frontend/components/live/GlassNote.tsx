import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/live/useAnnouncement';
import { colors, radius, space } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

export interface Note {
  icon: IconName;
  title: string;
  message: string;
}

/** A remark on a dark screen. */
export function GlassNote({ icon, title, message }: Note): ReactNode {
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="status" style={styles.note}>
      <Icon name={icon} size={22} color="lilac" />
      <View style={styles.words}>
        <Text variant="bodyStrong" color="onDark">
          {title}
        </Text>
        <Text variant="caption" color="onDark">
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.glass,
  },
  words: { flex: 1, gap: space.xxs },
});
