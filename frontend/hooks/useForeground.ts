import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isForeground = (): boolean => focusManager.isFocused();

/** Whether the app is on the screen. */
export function useForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, isForeground);
}
