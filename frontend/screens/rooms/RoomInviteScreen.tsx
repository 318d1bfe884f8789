import type { RoomInvite } from '@audio-dating/contracts/live';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CallScreen } from '../../components/call/CallScreen';
import { Headline } from '../../components/live/Headline';
import { Avatar } from '../../components/media/Avatar';
import { Button } from '../../components/ui';
import { useLive } from '../../hooks/live/useLive';
import { useJoinRoom } from '../../hooks/rooms/useJoinRoom';
import { live } from '../../services/live/liveClient';
import { space } from '../../theme';

export function RoomInviteScreen({ invite }: { invite: RoomInvite }): ReactNode {
  const join = useJoinRoom(invite.matchId);
  const queued = useLive(({ state }) => state?.phase === 'queued');
  const decline = (): void => live.declineRoom(invite.roomId);

  const answers = (
    <View style={styles.answers}>
      <Button variant="glass" icon="close" label="Not now" onPress={decline} style={styles.answer} />
      <Button variant="light" icon="call" label="Join room" {...join} style={styles.answer} />
    </View>
  );
  return (
    <CallScreen onEscape={decline} footer={answers}>
      <View style={styles.middle}>
        <Avatar mediaKey={invite.from.photoKey} size={136} ring="lilac" />
        <Headline
          title={`${invite.from.firstName} wants to talk`}
          message={
            queued
              ? 'Joining their audio room takes you out of the Happy Hour queue.'
              : "They're waiting in your audio room."
          }
        />
      </View>
    </CallScreen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  answers: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  answer: { flexGrow: 1 },
});
