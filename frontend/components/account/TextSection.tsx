import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../ui';

export function TextSection({ heading, paragraphs }: { heading: string; paragraphs: string[] }): ReactNode {
  return (
    <View style={styles.section}>
      <Text level={2} variant="subheading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} selectable color="label">
          {paragraph}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.xs } });
