import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Lets Android's back gesture call `onBack` while the screen is in front. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const watch = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => watch.remove();
    }, [onBack]),
  );
}
