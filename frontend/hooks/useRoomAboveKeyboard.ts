import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** The height that the keyboard leaves. A browser sends no keyboard events, and shrinks its window instead. */
export function useRoomAboveKeyboard(): number {
  const { height } = useWindowDimensions();
  const [keyboardTop, setKeyboardTop] = useState(Infinity);
  useEffect(() => {
    const watches = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setKeyboardTop(endCoordinates.screenY)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardTop(Infinity)),
    ];
    return () => watches.forEach((watch) => watch.remove());
  }, []);
  return Math.min(height, keyboardTop);
}
