import { COUNT } from '@audio-dating/contracts/limits';
import type { Show, Song } from '@audio-dating/contracts/profile';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { type SectionForm, useSectionForm } from '../../hooks/profile/useSectionForm';
import { space } from '../../theme';
import { Button, Card, IconButton, Text } from '../ui';
import { EditorFrame } from './editing/EditorFrame';
import { useUndo } from './editing/useUndo';

interface FavouritesEditorProps {
  section: 'songs' | 'shows';
  title: string;
  intro: string;
  /** What one entry is called, in lower case. */
  noun: string;
  blank: Song | Show;
  renderFields(form: SectionForm, at: number): ReactNode;
}

/** A short list of favourites, each a card of fields. */
export function FavouritesEditor({
  section,
  title,
  intro,
  noun,
  blank,
  renderFields,
}: FavouritesEditorProps): ReactNode {
  const form = useSectionForm(section);
  const { fields, append, insert, remove } = useFieldArray({ control: form.control, name: section });
  const undo = useUndo<Song | Show>(`The ${noun} was removed.`, insert);

  function removeEntry(at: number): void {
    const entry = form.getValues(section)?.[at];
    if (entry) undo.offer({ ...entry }, at);
    remove(at);
  }

  function add(): void {
    undo.forget();
    append(blank, { focusName: `${section}.${fields.length}.title` });
  }

  return (
    <EditorFrame
      section={section}
      form={form}
      title={title}
      intro={intro}
      tray={undo.banner}
      onDiscard={undo.forget}
    >
      {fields.map(({ id }, at) => (
        <Card key={id} role="group" aria-label={`${noun} ${at + 1}`} style={styles.card}>
          <View style={styles.top}>
            <Text variant="subheading">{`${at + 1} of ${COUNT[section]}`}</Text>
            <IconButton
              icon="trash-outline"
              label={`Remove ${noun} ${at + 1}`}
              onPress={() => removeEntry(at)}
            />
          </View>
          {renderFields(form, at)}
        </Card>
      ))}
      {fields.length < COUNT[section] ? (
        <Button variant="tint" icon="add" label={`Add a ${noun}`} onPress={add} />
      ) : (
        <Text variant="caption" color="secondary" align="center">
          {`${COUNT[section]} is the most. Remove one to add another.`}
        </Text>
      )}
    </EditorFrame>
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
