import { COUNT } from '@audio-dating/contracts/limits';
import type { Show, Song } from '@audio-dating/contracts/profile';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { SectionForm } from '../../../hooks/profile/useSectionForm';
import { space } from '../../../theme';
import { Button, Card, IconButton, Text } from '../../ui';
import { useUndo } from './useUndo';

interface EntryListProps {
  form: SectionForm;
  name: 'songs' | 'shows';
  /** What one entry is called, in lower case. */
  noun: string;
  blank: Song | Show;
  renderFields(at: number): ReactNode;
}

/** A short list of favourites, each a card of fields. */
export function EntryList({ form, name, noun, blank, renderFields }: EntryListProps): ReactNode {
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name });
  const undo = useUndo<Song | Show>(`The ${noun} was removed.`, insert);

  function removeEntry(at: number): void {
    const entry = form.getValues(name)?.[at];
    if (entry) undo.offer({ ...entry }, at);
    remove(at);
  }

  function add(): void {
    undo.forget();
    append(blank, { focusName: `${name}.${fields.length}.title` });
  }

  return (
    <>
      {fields.map(({ id }, at) => (
        <Card key={id} role="group" aria-label={`${noun} ${at + 1}`} style={styles.card}>
          <View style={styles.top}>
            <Text variant="subheading">{`${at + 1} of ${COUNT[name]}`}</Text>
            <IconButton
              icon="trash-outline"
              label={`Remove ${noun} ${at + 1}`}
              onPress={() => removeEntry(at)}
            />
          </View>
          {renderFields(at)}
        </Card>
      ))}
      {undo.banner}
      {fields.length < COUNT[name] ? (
        <Button variant="tint" icon="add" label={`Add a ${noun}`} onPress={add} />
      ) : (
        <Text variant="caption" color="secondary" align="center">
          {`${COUNT[name]} is the most. Remove one to add another.`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingTop: space.xs },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -space.md,
    marginBottom: -space.sm,
  },
});
