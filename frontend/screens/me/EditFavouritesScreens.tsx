import { TEXT } from '@audio-dating/contracts/limits';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { SHOW_KINDS } from '../../components/profile/details/Favourites';
import { EditorFrame } from '../../components/profile/editing/EditorFrame';
import { EntryList } from '../../components/profile/editing/EntryList';
import { FormField } from '../../components/profile/editing/FormField';
import { Chip, ChipGroup } from '../../components/ui';
import { useSectionForm } from '../../hooks/profile/useSectionForm';

export function EditSongsScreen(): ReactNode {
  const form = useSectionForm('songs');
  return (
    <EditorFrame
      section="songs"
      form={form}
      title="Music"
      intro="Up to five songs. A tap opens one in the listener's music app."
    >
      <EntryList
        form={form}
        name="songs"
        noun="song"
        blank={{ title: '', artist: '', link: '' }}
        renderFields={(at) => (
          <>
            <FormField form={form} name={`songs.${at}.title`} label="Title" autoCapitalize="words" />
            <FormField form={form} name={`songs.${at}.artist`} label="Artist" autoCapitalize="words" />
            <FormField
              form={form}
              name={`songs.${at}.link`}
              label="Link (optional)"
              hint="From Spotify, Apple Music, YouTube or the like. Without one, a tap opens a search."
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
            />
          </>
        )}
      />
    </EditorFrame>
  );
}

export function EditShowsScreen(): ReactNode {
  const form = useSectionForm('shows');
  return (
    <EditorFrame
      section="shows"
      form={form}
      title="Movies and shows"
      intro="Up to five, each summed up in your own words."
    >
      <EntryList
        form={form}
        name="shows"
        noun="movie or show"
        blank={{ kind: 'movie', title: '', summary: '' }}
        renderFields={(at) => (
          <>
            <Controller
              control={form.control}
              name={`shows.${at}.kind`}
              render={({ field }) => (
                <ChipGroup>
                  {Object.entries(SHOW_KINDS).map(([kind, label]) => (
                    <Chip
                      key={kind}
                      label={label}
                      selected={field.value === kind}
                      onPress={() => field.onChange(kind)}
                    />
                  ))}
                </ChipGroup>
              )}
            />
            <FormField form={form} name={`shows.${at}.title`} label="Title" autoCapitalize="words" />
            <FormField
              form={form}
              name={`shows.${at}.summary`}
              label="Summary"
              multiline
              limit={TEXT.showSummary}
            />
          </>
        )}
      />
    </EditorFrame>
  );
}
