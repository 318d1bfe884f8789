import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { colors } from '../../theme';

export interface PhotoProps {
  mediaKey: string | null | undefined;
  /** What a screen reader says. An empty label marks the photo as decoration. */
  label: string;
  /** A tiny `data:` image, shown until the photo arrives. */
  preview?: string | null;
  small?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Shown beneath the photo, for when there is none. */
  children?: ReactNode;
}

export function Photo({ mediaKey, label, preview, small = false, style, children }: PhotoProps): ReactNode {
  const size = small ? 'small' : 'full';
  const { url, onLoadError } = useMediaUrl(mediaKey, size);
  const access = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access} style={[styles.frame, style]}>
      {children}
      {preview && (
        <Image
          source={{ uri: preview }}
          accessibilityLabel=""
          blurRadius={6}
          style={StyleSheet.absoluteFill}
        />
      )}
      {url && (
        <Image
          source={{ uri: url, cacheKey: `${mediaKey}.${size}` }}
          recyclingKey={mediaKey}
          accessibilityLabel=""
          // Access to a photo can end at any time, so none is left on the disk.
          cachePolicy="memory"
          onError={onLoadError}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
});
