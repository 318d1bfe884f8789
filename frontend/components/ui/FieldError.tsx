import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from './Text';

/** The reason that an input was refused, spoken when it appears. Draws nothing without one. */
export function FieldError({ message, id }: { message?: string | null; id?: string }): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text id={id} role="alert" variant="label" color="dangerText">
      {message}
    </Text>
  );
}
