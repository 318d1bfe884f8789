import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { FieldError } from './FieldError';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  error?: string | null;
  /** The main button. Without it the dialog only informs. */
  confirm?: ButtonProps;
  closeLabel?: string;
  onClose(): void;
  children?: ReactNode;
}

export function Dialog(props: DialogProps): ReactNode {
  const {
    visible,
    title,
    message,
    error,
    confirm,
    closeLabel = confirm ? 'Cancel' : 'OK',
    onClose,
    children,
  } = props;
  return (
    <Overlay visible={visible} label={title} place="center" onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.centre}>
        <View style={styles.panel}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text level={2} variant="heading" align="center">
              {title}
            </Text>
            {message && (
              <Text color="secondary" align="center">
                {message}
              </Text>
            )}
            {children}
            <FieldError message={error} />
            <View style={styles.buttons}>
              {confirm && <Button {...confirm} />}
              <Button label={closeLabel} variant={confirm ? 'link' : 'primary'} onPress={onClose} />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centre: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
  panel: {
    maxHeight: '88%',
    marginHorizontal: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: space.md, padding: space.xl },
  buttons: { gap: space.xs, marginTop: space.xs },
});
