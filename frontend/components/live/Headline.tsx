import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Text } from '../ui';

/** The title of a dark screen, with a sentence or more beneath. */
export function Headline(props: { title: string; message?: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.headline}>
      <Text level={1} variant="title" color="onDark" align="center">
        {props.title}
      </Text>
      {props.message ? (
        <Text color="onDark" align="center">
          {props.message}
        </Text>
      ) : null}
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignSelf: 'stretch', alignItems: 'center', gap: space.sm },
});
