import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChatLayer } from '../components/chat/ChatLayer';
import { SafetyLayer } from '../components/safety/SafetyLayer';
import { useLiveCovers } from '../hooks/live/useLive';
import { LiveLayer } from './LiveLayer';

/** The pages, and above them what can reach a member on any page: messages, notices and live calls. */
export function MemberLayers({ active, children }: { active: boolean; children: ReactNode }): ReactNode {
  const covered = useLiveCovers();
  // `inert` keeps a browser's keyboard out of the covered pages. A phone ignores it.
  const hidden = active && covered && { 'aria-hidden': true, inert: true };
  return (
    <>
      <View {...hidden} style={styles.pages}>
        {children}
      </View>
      {active && (
        <>
          <ChatLayer />
          <LiveLayer />
          <SafetyLayer />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
