import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Calls `handler` when the member moves to another screen. Outside the navigator it never fires. */
export function useScreenBlur(handler: () => void): void {
  const navigation = useContext(NavigationContext);
  const handle = useEffectEvent(handler);
  useEffect(() => navigation?.addListener('blur', () => handle()), [navigation]);
}
