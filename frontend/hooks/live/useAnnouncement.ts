import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `text` when it changes. Browsers need a `status` role on the text instead. */
export function useAnnouncement(text: string): void {
  const said = useRef(text);
  useEffect(() => {
    if (text && text !== said.current) AccessibilityInfo.announceForAccessibility(text);
    said.current = text;
  }, [text]);
}
