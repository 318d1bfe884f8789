import type { PublicProfile } from '@audio-dating/contracts/profile';
import { countCharacters } from '@audio-dating/contracts/text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, textSize } from '../../../theme';
import { Photo } from '../../media/Photo';
import { Icon, Text, type IconName } from '../../ui';

function Tag({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View style={styles.tag}>
      <Icon name={icon} size={13} color="rose" />
      <Text variant="label" style={styles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const BESIDE_PHOTO = 120;
/** A generous width for one letter of a title, and how many fit across the narrowest phone. */
const TITLE_LETTER = { points: 15, across: 17 };

/** A long name moves under the photo, and a very long one is set smaller, so that it isn't broken mid-word. */
function nameLayout(title: string): { variant: 'title' | 'heading'; flexBasis: number } {
  const letters = Math.max(...title.split(/\s|(?<=-)/).map(countCharacters));
  return {
    variant: letters > TITLE_LETTER.across ? 'heading' : 'title',
    flexBasis: textSize(Math.max(BESIDE_PHOTO, letters * TITLE_LETTER.points)),
  };
}

/** Who this is. It is kept low, so that what matters to them is on the first screen too. */
export function ProfileHero({ profile }: { profile: PublicProfile }): ReactNode {
  const { firstName, age, city, photoKeys, photoPreview, sharedHobbies, demo } = profile;
  const shared = sharedHobbies.length;
  const title = `${firstName}, ${age}`;
  const { variant, flexBasis } = nameLayout(title);
  return (
    <View style={styles.hero}>
      {photoKeys[0] && (
        <Photo mediaKey={photoKeys[0]} preview={photoPreview} label={firstName} style={styles.portrait} />
      )}
      <View style={[styles.words, { flexBasis }]}>
        <Text level={2} variant={variant}>
          {title}
        </Text>
        <View style={styles.tags}>
          <Tag icon="location" label={city} />
          {shared > 0 && <Tag icon="heart" label={`${shared} in common`} />}
          {demo && <Tag icon="flask" label="Demo" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.pink,
    overflow: 'hidden',
  },
  portrait: {
    width: 112,
    height: 112,
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: radius.pill,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: space.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  shrink: { flexShrink: 1 },
});
