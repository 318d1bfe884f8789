import { AccessibilityInfo, type View } from 'react-native';

/** A phone's screen reader goes by position, so what must come first is given the focus. */
export function focusForScreenReader(view: View | null): void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
