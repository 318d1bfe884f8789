import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../../../theme';
import { Card, Text, type IconName, Icon } from '../../ui';

interface SectionProps {
  title: string;
  icon: IconName;
  children: ReactNode;
}

/** One card of a profile. It clips, so that no stack of accents can spill over its neighbours. */
export function Section({ title, icon, children }: SectionProps): ReactNode {
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <Icon name={icon} size={17} color="primary" />
        <Text level={3} variant="label" color="primary" style={styles.title}>
          {title}
        </Text>
      </View>
      {children}
    </Card>
  );
}

/** A member's text with its line breaks, where a run of empty lines is one. */
export function paragraphs(text: string): string {
  return text.replace(/\n\s*\n/g, '\n\n');
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: space.xl, borderRadius: radius.sheet, overflow: 'hidden' },
  top: { flexDirection: 'row', gap: 6 },
  title: { flex: 1 },
});
