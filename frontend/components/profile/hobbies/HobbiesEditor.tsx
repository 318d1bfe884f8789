import { findHobby, mergeHobbies } from '@audio-dating/contracts/hobbies';
import { searchHobbies } from '@audio-dating/contracts/hobbySearch';
import { COUNT, TEXT } from '@audio-dating/contracts/limits';
import { hobbySchema } from '@audio-dating/contracts/profileSchemas';
import { cleanLine } from '@audio-dating/contracts/text';
import { selectionAsync } from 'expo-haptics';
import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { useSectionForm } from '../../../hooks/profile/useSectionForm';
import { useWritingRoom } from '../../../hooks/profile/useWritingRoom';
import { ChipGroup, ListRow, TextField } from '../../ui';
import { Announcement } from '../editing/Announcement';
import { EditorFrame, type Step } from '../editing/EditorFrame';
import { HobbyChoice } from './HobbyChoice';
import { HobbyGroups } from './HobbyGroups';
import { HobbySuggestions } from './HobbySuggestions';
import { HobbyTray } from './HobbyTray';

const MOST_RESULTS = 10;

export function HobbiesEditor({ step }: { step?: Step }): ReactNode {
  const form = useSectionForm('hobbies');
  const picked = useWatch({ control: form.control, name: 'hobbies' }) ?? [];
  const [query, setQuery] = useState('');
  const [refusal, setRefusal] = useState<string | null>(null);

  const { cramped } = useWritingRoom();
  const search = useRef<TextInput>(null);

  const typed = cleanLine(query);
  const problem = typed
    ? hobbySchema.validate(typed, { errors: { wrap: { label: false } } }).error?.message
    : undefined;
  const results = problem ? [] : searchHobbies(typed).slice(0, MOST_RESULTS);

  function change(hobbies: string[]): void {
    form.setValue('hobbies', hobbies);
    setRefusal(null);
  }

  function add(name: string): void {
    const hobbies = mergeHobbies([...picked, name]);
    if (hobbies.length > COUNT.hobbies) {
      return setRefusal(`${COUNT.hobbies} is the most. Remove one to make room for ${name}.`);
    }
    change(hobbies);
    // The result that was pressed is about to go, and would take the keyboard's focus with it.
    if (query) search.current?.focus();
    setQuery('');
    void selectionAsync();
  }

  function toggle(name: string): void {
    if (picked.includes(name)) change(picked.filter((other) => other !== name));
    else add(name);
  }

  return (
    <EditorFrame
      section="hobbies"
      form={form}
      step={step}
      title="Hobbies"
      intro="We pair you first with people who share yours."
      tray={
        (!cramped || typed === '' || refusal) && (
          <HobbyTray picked={picked} toggle={toggle} onReorder={change} refusal={refusal} />
        )
      }
      onDiscard={() => setRefusal(null)}
    >
      <TextField
        ref={search}
        hideLabel
        label="Search hobbies or add your own"
        placeholder="Search, or add your own"
        icon="search"
        value={query}
        onChangeText={setQuery}
        limit={typed && results.length === 0 ? TEXT.hobby : undefined}
        error={problem}
        autoCorrect={false}
        returnKeyType="done"
        blurOnSubmit={false}
        onSubmitEditing={() => typed && !problem && add(results[0]?.name ?? typed)}
      />
      <Announcement message={typed && !problem ? `${results.length} found` : ''} />
      {results.length > 0 && (
        <ChipGroup role="group" aria-label="Search results">
          {results.map(({ name }) => (
            <HobbyChoice key={name} name={name} picked={picked} toggle={toggle} />
          ))}
        </ChipGroup>
      )}
      {typed !== '' && !problem && !findHobby(typed) && (
        <ListRow
          icon="add"
          label={`Add “${typed}”`}
          detail="In your own words"
          trailing={false}
          onPress={() => add(typed)}
        />
      )}
      {typed === '' && (
        <>
          <HobbySuggestions picked={picked} toggle={toggle} />
          <HobbyGroups picked={picked} toggle={toggle} />
        </>
      )}
    </EditorFrame>
  );
}
