import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { Text } from './Text';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose(): void;
  /** Pinned under the content. */
  footer?: ReactNode;
  /**
   * Draws the sheet inside its parent instead of as a modal, so a control outside the parent still works. The
   * parent ends either at the screen's edge or above a call's footer.
   */
  inPlace?: 'atEdge' | 'aboveFooter';
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, footer, inPlace, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const panel = (
    <KeyboardAvoidingView behavior="padding" style={[styles.dock, { paddingTop: insets.top + space.xl }]}>
      <View
        style={[styles.panel, inPlace === 'aboveFooter' ? styles.floating : { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <IconButton icon="close" label="Close" onPress={onClose} />
          <Text level={2} variant="heading" align="center" style={styles.title}>
            {title}
          </Text>
        </View>
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );

  if (!inPlace) {
    return (
      <Overlay visible={visible} label={title} place="bottom" onClose={onClose}>
        {panel}
      </Overlay>
    );
  }
  if (!visible) return null;
  return (
    <View role="dialog" aria-label={title} style={[StyleSheet.absoluteFill, styles.layer]}>
      <Scrim onPress={onClose} />
      {panel}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { zIndex: 1 },
  dock: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  floating: { borderRadius: radius.sheet },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm },
  title: { flex: 1, marginRight: size.touch },
  content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
