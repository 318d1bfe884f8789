import type { PublicProfile } from '@audio-dating/contracts/profile';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fonts, radius, space, textSize } from '../../theme';
import { Photo } from '../media/Photo';
import { VoicePlayer } from '../media/VoicePlayer';
import { ScamWarning } from '../safety/ScamWarning';
import { ChipGroup, Text } from '../ui';
import { Shows, Songs } from './details/Favourites';
import { ProfileHero } from './details/ProfileHero';
import { paragraphs, Section } from './details/Section';
import { WhatMattersCard } from './details/WhatMattersCard';
import { HobbyChip } from './HobbyChip';

function Hobbies({ hobbies, sharedHobbies }: Pick<PublicProfile, 'hobbies' | 'sharedHobbies'>): ReactNode {
  const others = hobbies.filter((name) => !sharedHobbies.includes(name));
  const anyShared = sharedHobbies.length > 0;
  return (
    <Section title={anyShared ? 'You both enjoy' : 'Hobbies'} icon={anyShared ? 'heart' : 'sparkles'}>
      {anyShared && (
        <ChipGroup role="group" aria-label="Shared hobbies">
          {sharedHobbies.map((name) => (
            <HobbyChip key={name} name={name} shared />
          ))}
        </ChipGroup>
      )}
      {anyShared && others.length > 0 && (
        <Text level={3} variant="label" color="secondary" style={styles.also}>
          Also into
        </Text>
      )}
      {others.length > 0 && (
        <ChipGroup>
          {others.map((name) => (
            <HobbyChip key={name} name={name} />
          ))}
        </ChipGroup>
      )}
    </Section>
  );
}

/** The first photo has a row to itself, and the rest go in twos. An odd one out fills its row. */
function Photos({ profile: { photoKeys, photoPreview, firstName } }: { profile: PublicProfile }): ReactNode {
  const rows = [photoKeys.slice(0, 1), photoKeys.slice(1, 3), photoKeys.slice(3, 5), photoKeys.slice(5)];
  return rows
    .filter((row) => row.length > 0)
    .map((row) => (
      <View key={row[0]} style={styles.photoRow}>
        {row.map((key) => (
          <Photo
            key={key}
            mediaKey={key}
            preview={key === photoKeys[0] ? photoPreview : null}
            label={`${firstName}, photo ${photoKeys.indexOf(key) + 1} of ${photoKeys.length}`}
            style={styles.photo}
          />
        ))}
      </View>
    ));
}

/** A whole profile, as content for a scroll view on the page colour. An empty section takes no room. */
export function ProfileDetails({ profile }: { profile: PublicProfile }): ReactNode {
  const { firstName, whatMatters, hobbies, sharedHobbies, prompts, voiceIntroKey, songs, shows } = profile;
  return (
    <View testID="profile-details" style={styles.profile}>
      {profile.scamWarning && <ScamWarning />}
      <ProfileHero profile={profile} />
      {whatMatters !== '' && <WhatMattersCard text={whatMatters} />}
      {hobbies.length > 0 && <Hobbies hobbies={hobbies} sharedHobbies={sharedHobbies} />}
      {prompts.map(({ question, answer }) => (
        <Section key={question} title={question} icon="chatbubble">
          <Text style={styles.answer}>{paragraphs(answer)}</Text>
        </Section>
      ))}
      <Photos profile={profile} />
      {voiceIntroKey && (
        <Section title="Voice intro" icon="mic">
          <VoicePlayer
            mediaKey={voiceIntroKey}
            durationSec={profile.voiceIntroSec}
            label={`${firstName}'s voice intro`}
          />
        </Section>
      )}
      {songs.length > 0 && <Songs songs={songs} />}
      {shows.length > 0 && <Shows shows={shows} />}
    </View>
  );
}

const styles = StyleSheet.create({
  profile: { gap: space.md },
  also: { marginTop: space.xs },
  answer: { ...fonts.semibold, fontSize: textSize(17), lineHeight: textSize(25) },
  photoRow: { flexDirection: 'row', gap: space.md },
  photo: { flex: 1, aspectRatio: 4 / 5, borderRadius: radius.sheet },
});
