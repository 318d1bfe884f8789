import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { CheckMark } from './Checkbox';
import { FieldError } from './FieldError';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

interface GroupProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  error?: string | null;
}

interface RowsProps<Value extends string> extends GroupProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly (Value | null | undefined)[];
  onPress(value: Value): void;
}

function Rows<Value extends string>({
  label,
  options,
  error,
  role,
  chosen,
  onPress,
}: RowsProps<Value>): ReactNode {
  return (
    <View style={styles.group}>
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={styles.group}>
        {options.map((option) => {
          const checked = chosen.includes(option.value);
          return (
            <Tappable
              key={option.value}
              role={role}
              label={option.label}
              accessibilityHint={option.detail}
              checked={checked}
              onPress={() => onPress(option.value)}
              style={[styles.row, checked && styles.chosen]}
            >
              <View style={styles.words}>
                <Text variant="subheading">{option.label}</Text>
                {option.detail && (
                  <Text variant="caption" color="secondary">
                    {option.detail}
                  </Text>
                )}
              </View>
              <CheckMark checked={checked} round={role === 'radio'} />
            </Tappable>
          );
        })}
      </View>
      <FieldError message={error} />
    </View>
  );
}

/** Bordered rows, of which one is chosen. */
export function SingleChoice<Value extends string>(
  props: GroupProps<Value> & { value: Value | null | undefined; onChange(value: Value): void },
): ReactNode {
  return <Rows {...props} role="radio" chosen={[props.value]} onPress={props.onChange} />;
}

/** Bordered rows, of which any number are chosen. */
export function MultipleChoice<Value extends string>(
  props: GroupProps<Value> & { value: readonly Value[]; onChange(value: Value[]): void },
): ReactNode {
  const { value, onChange } = props;
  const toggle = (one: Value): void =>
    onChange(value.includes(one) ? value.filter((other) => other !== one) : [...value, one]);
  return <Rows {...props} role="checkbox" chosen={value} onPress={toggle} />;
}

const styles = StyleSheet.create({
  group: { gap: 10 },
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderWidth: 1.5,
    borderColor: colors.bubble,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  words: { flex: 1 },
});
