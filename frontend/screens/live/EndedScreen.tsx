import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallScreen } from '../../components/call/CallScreen';
import { AfterDateActions } from '../../components/live/AfterDateActions';
import { Headline } from '../../components/live/Headline';
import { Ripples } from '../../components/live/Ripples';
import { SafetyActions } from '../../components/live/SafetyActions';
import { Icon } from '../../components/ui';
import { useLive } from '../../hooks/live/useLive';
import type { LiveView, Shown } from '../../services/live/liveView';
import { space } from '../../theme';

type Over = Shown<'ended' | 'wrapping'>;

function words(over: Over, { connected, reportedDateId }: LiveView): { title: string; message: string } {
  if (over.phase === 'wrapping') {
    return {
      title: over.left ? "You've left the date" : "Time's up",
      message: connected
        ? 'Your microphone is off.'
        : "Your microphone is off. We'll finish up as soon as you're back online.",
    };
  }
  if (reportedDateId === over.dateId) {
    return {
      title: 'This date has ended',
      message: "Your microphone is off. You won't meet this person again.",
    };
  }
  return { title: 'This date has ended', message: 'Your microphone is off.' };
}

/** After a date that has no Reveal, or none yet. */
export function EndedScreen({ over }: { over: Over }): ReactNode {
  const view = useLive((all) => all);
  return (
    <CallScreen footer={<AfterDateActions looks={{ pause: 'glass', next: 'light' }} />}>
      <View style={styles.middle}>
        <Ripples size={160} searching={false}>
          <Icon name="mic-off" size={36} color="onDark" />
        </Ripples>
        <Headline {...words(over, view)} />
      </View>
      {view.reportedDateId !== over.dateId && <SafetyActions onDark dateId={over.dateId} />}
    </CallScreen>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xl,
  },
});
