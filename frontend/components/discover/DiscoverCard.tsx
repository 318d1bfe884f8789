import type { PublicProfile } from '@audio-dating/contracts/profile';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Avatar } from '../media/Avatar';
import { VoicePlayer } from '../media/VoicePlayer';
import { Card, Tappable, Text } from '../ui';

export const DiscoverCard = memo(function DiscoverCard({ profile }: { profile: PublicProfile }): ReactNode {
  const navigation = useNavigation();
  const { userId, firstName, age, city, sharedHobbies, voiceIntroKey } = profile;
  const place = profile.demo ? `${city} · Demo` : city;
  const shared = sharedHobbies.length > 0 && `You both like ${sharedHobbies.join(', ')}`;
  return (
    <Card style={styles.card}>
      <Tappable
        label={[firstName, age, place, shared].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ProfileView', { userId })}
        style={styles.person}
      >
        <Avatar mediaKey={profile.photoKeys[0] ?? null} preview={profile.photoPreview} size={64} ring />
        <View style={styles.words}>
          <View style={styles.title}>
            <Text variant="subheading" numberOfLines={1} style={styles.name}>
              {firstName}
            </Text>
            <Text variant="subheading" style={styles.age}>
              , {age}
            </Text>
          </View>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {place}
          </Text>
          {shared && (
            <Text variant="label" color="primary" numberOfLines={2}>
              {shared}
            </Text>
          )}
        </View>
      </Tappable>
      {voiceIntroKey && (
        <VoicePlayer
          // The list recycles cards, and a player must not carry its sound over to another member.
          key={voiceIntroKey}
          compact
          mediaKey={voiceIntroKey}
          durationSec={profile.voiceIntroSec}
          label={`${firstName}'s voice intro`}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    marginBottom: space.sm,
  },
  person: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xxs },
  title: { flexDirection: 'row' },
  name: { flexShrink: 1 },
  age: { flexShrink: 0 },
});
