import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../theme';
import { Header } from './Header';
import { useWindowTop } from '../../hooks/useWindowTop';

interface ScreenProps {
  /** Draws the standard header, with Back on any stacked screen. */
  title?: string;
  /** Replaces what Back does. */
  onBack?(): void;
  headerRight?: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Turn it off for a screen that holds its own list. That also drops the padding. */
  scroll?: boolean;
  ground?: 'surface' | 'page';
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

/** A light page that keeps its content clear of the status bar, the home bar and the keyboard. */
export function Screen(props: ScreenProps): ReactNode {
  const {
    title,
    headerRight,
    header,
    footer,
    scroll = true,
    ground = 'surface',
    contentStyle,
    children,
  } = props;
  const { scrollRef } = props;
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const onBack = props.onBack ?? (navigation && !inTab ? () => navigation.goBack() : undefined);
  const { top, measure } = useWindowTop();

  return (
    <View onLayout={measure} style={[styles.screen, { paddingBottom: inTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <View style={{ paddingTop: insets.top }}>
          {header ?? (title !== undefined && <Header title={title} onBack={onBack} right={headerRight} />)}
        </View>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={{ backgroundColor: colors[ground] }}
            contentContainerStyle={[styles.content, ground === 'page' && styles.listContent, contentStyle]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, { backgroundColor: colors[ground] }, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.xl },
  listContent: { gap: space.md, padding: space.lg },
  footer: { gap: space.sm, paddingHorizontal: space.xl, paddingVertical: space.md },
});
