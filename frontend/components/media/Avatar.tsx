import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from '../../theme';
import { Icon } from '../ui';
import { Photo, type PhotoProps } from './Photo';

interface AvatarProps extends Pick<PhotoProps, 'mediaKey' | 'preview'> {
  /** Whose photo it is. Leave it out where the name stands beside it. */
  name?: string;
  size: number;
  ring?: boolean | ColorName;
}

export function Avatar({ mediaKey, preview, name, size, ring }: AvatarProps): ReactNode {
  const ringColor = ring && colors[ring === true ? 'primary' : ring];
  return (
    <View
      style={[
        styles.round,
        { width: size, height: size },
        ringColor && [styles.ring, { borderColor: ringColor }],
      ]}
    >
      <Photo
        mediaKey={mediaKey}
        preview={preview}
        label={name ? `Photo of ${name}` : ''}
        small
        style={[styles.round, styles.photo]}
      >
        <Icon name="person" size={size * 0.45} color="lilac" />
      </Photo>
    </View>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.pill },
  ring: { borderWidth: 2, padding: 2 },
  photo: { flex: 1 },
});
