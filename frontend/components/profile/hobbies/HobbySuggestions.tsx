import { suggestHobbies } from '@audio-dating/contracts/hobbySearch';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { Text } from '../../ui';
import { ChipRow } from '../editing/ChipRow';
import { HobbyChoice, type Picker } from './HobbyChoice';

const SHOWN = 8;

/** Picking a suggestion leaves the row as it is up to that chip, and follows it with related hobbies. */
export function HobbySuggestions({ picked, toggle }: Picker): ReactNode {
  const [held, setHeld] = useState<{ names: string[]; others: string }>({ names: [], others: '' });
  const pickedOutside = (names: string[]): string => picked.filter((name) => !names.includes(name)).join();
  const kept = pickedOutside(held.names) === held.others ? held.names : [];
  const fresh = suggestHobbies(picked, SHOWN + kept.length).map(({ name }) => name);
  const row = [...new Set([...kept, ...fresh])].slice(0, kept.length + SHOWN);

  function choose(name: string): void {
    const names = row.slice(0, Math.max(kept.length, row.indexOf(name) + 1));
    setHeld({ names, others: pickedOutside(names) });
    toggle(name);
  }

  return (
    <View style={styles.section}>
      <Text level={2} variant="subheading">
        {picked.length > 0 ? 'You might also like' : 'A few to start with'}
      </Text>
      <ChipRow label="Suggestions">
        {row.map((name) => (
          <HobbyChoice key={name} name={name} picked={picked} toggle={choose} />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.xs } });
