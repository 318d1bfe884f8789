import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Dialog } from '../../ui';

/** Asks before the screen is left while something that has no draft would be lost. */
export function LeaveGuard({ when, message }: { when: boolean; message: string }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return (
    <Dialog
      visible={leaving !== null}
      title="Leave without saving?"
      message={message}
      confirm={{ label: 'Leave', variant: 'danger', onPress: () => leaving && navigation.dispatch(leaving) }}
      closeLabel="Stay"
      onClose={() => setLeaving(null)}
    />
  );
}
