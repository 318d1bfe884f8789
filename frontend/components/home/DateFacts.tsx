import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

const FACTS: { icon: IconName; title: string; detail: string }[] = [
  {
    icon: 'timer-outline',
    title: 'Three minutes, voice only',
    detail: 'Leave at any time, with one tap.',
  },
  { icon: 'eye-off-outline', title: 'Profiles are hidden', detail: 'No names or photos while you talk.' },
  {
    icon: 'sparkles-outline',
    title: 'Then both are shown',
    detail: 'Even if you leave. A report keeps yours hidden.',
  },
  {
    icon: 'lock-closed-outline',
    title: 'Nothing is recorded',
    detail: 'What you say is heard once, by your date.',
  },
];

export function DateFacts(): ReactNode {
  return FACTS.map(({ icon, title, detail }) => (
    <View key={title} style={styles.fact}>
      <View style={styles.badge}>
        <Icon name={icon} size={20} color="primary" />
      </View>
      <View style={styles.words}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="secondary">
          {detail}
        </Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  badge: { padding: 10, borderRadius: radius.pill, backgroundColor: colors.primaryTint },
  words: { flex: 1 },
});
