import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** The box or circle of a choice. */
export function CheckMark({ checked, round = false }: { checked: boolean; round?: boolean }): ReactNode {
  return (
    <View style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={16} color="onPrimary" />}
    </View>
  );
}

interface CheckboxProps {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
  disabled?: boolean;
}

export function Checkbox({ label, checked, onChange, disabled }: CheckboxProps): ReactNode {
  return (
    <Tappable
      role="checkbox"
      label={label}
      checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <CheckMark checked={checked} />
      <Text color="label" style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  label: { flex: 1 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  round: { borderRadius: radius.pill },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
