import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SafetyActions } from '../../components/live/SafetyActions';
import { ProfileDetails } from '../../components/profile/ProfileDetails';
import { DecisionBar } from '../../components/reveal/DecisionBar';
import { RevealSummary } from '../../components/reveal/RevealSummary';
import { ENDING_LINES } from '../../components/reveal/revealWords';
import { Unveiling } from '../../components/reveal/Unveiling';
import { Text } from '../../components/ui';
import type { Shown } from '../../services/live/liveView';
import { colors, shadows, space } from '../../theme';

/** The bar comes first for screen readers and the keyboard: a summary, then the decision, then the profile. */
export function RevealScreen({ reveal }: { reveal: Shown<'reveal'> }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <StatusBar style="dark" />
      <View style={[styles.bar, { paddingBottom: insets.bottom + space.md }]}>
        <RevealSummary reveal={reveal} />
        <DecisionBar reveal={reveal} />
      </View>
      <View style={[styles.body, { paddingTop: insets.top }]}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <View style={styles.header}>
            <Text variant="bodyStrong" style={styles.ending}>
              {ENDING_LINES[reveal.ending]}
            </Text>
            <SafetyActions dateId={reveal.dateId} />
          </View>
          <ProfileDetails profile={reveal.profile} />
        </ScrollView>
        <Unveiling reveal={reveal} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'column-reverse', backgroundColor: colors.page },
  body: { flex: 1, overflow: 'hidden' },
  content: { gap: space.sm, padding: space.lg, paddingTop: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  ending: { flex: 1 },
  bar: {
    ...shadows.raised,
    zIndex: 1,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: colors.surface,
  },
});
