import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { loadAsync } from 'expo-font';
import type { TextStyle } from 'react-native';

export const fonts: Record<'regular' | 'semibold' | 'heavy', TextStyle> = {
  regular: { fontFamily: 'Inter_400Regular' },
  semibold: { fontFamily: 'Inter_600SemiBold' },
  heavy: { fontFamily: 'Inter_800ExtraBold' },
};

/** Resolves once text can be drawn. */
export function loadFonts(): Promise<void> {
  return loadAsync({ Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold });
}
