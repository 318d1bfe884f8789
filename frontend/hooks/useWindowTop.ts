import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** How far down the window a view starts, which `KeyboardAvoidingView` does not find out by itself. */
export function useWindowTop(): { top: number; measure(event: LayoutChangeEvent): void } {
  const [top, setTop] = useState(0);
  return { top, measure: (event) => event.currentTarget?.measureInWindow((_x, y) => setTop(y)) };
}
