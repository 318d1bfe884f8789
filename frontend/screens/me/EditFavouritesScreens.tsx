import { TEXT } from '@audio-dating/contracts/limits';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { SHOW_KINDS } from '../../components/profile/details/Favourites';
import { FormField } from '../../components/profile/editing/FormField';
import { FavouritesEditor } from '../../components/profile/FavouritesEditor';
import { Chip, ChipGroup } from '../../components/ui';

export function EditSongsScreen(): ReactNode {
  return (
    <FavouritesEditor
      section="songs"
      title="Music"
      intro="Up to five songs. A tap opens one in the listener's music app."
      noun="song"
      blank={{ title: '', artist: '', link: '' }}
      renderFields={(form, at) => (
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
  );
}

export function EditShowsScreen(): ReactNode {
  return (
    <FavouritesEditor
      section="shows"
      title="Movies and shows"
      intro="Up to five, each summed up in your own words."
      noun="movie or show"
      blank={{ kind: 'movie', title: '', summary: '' }}
      renderFields={(form, at) => (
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
  );
}
