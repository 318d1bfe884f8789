import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface RowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  danger?: boolean;
}

function RowContent({ label, detail, icon, danger }: RowProps): ReactNode {
  return (
    <>
      {icon && (
        <View style={[styles.badge, danger && styles.dangerBadge]}>
          <Icon name={icon} size={19} color={danger ? 'dangerText' : 'primary'} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="bodyStrong" color={danger ? 'dangerText' : 'text'}>
          {label}
        </Text>
        {detail ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
      </View>
    </>
  );
}

/** A bordered row. With `onPress` it leads somewhere; without, `trailing` may hold a control. */
export function ListRow({
  onPress,
  trailing,
  ...row
}: RowProps & { onPress?(): void; trailing?: ReactNode }): ReactNode {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...row} />
        {trailing}
      </View>
    );
  }
  return (
    <Tappable
      label={row.detail ? `${row.label}, ${row.detail}` : row.label}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...row} />
      {trailing ?? <Icon name="chevron-forward" size={18} color="hint" />}
    </Tappable>
  );
}

/** A bordered row that is a switch as a whole. */
export function SwitchRow(
  props: RowProps & { value: boolean; onChange(value: boolean): void; disabled?: boolean },
): ReactNode {
  const { value, onChange, disabled, ...row } = props;
  return (
    <Tappable
      role="switch"
      label={row.label}
      accessibilityHint={row.detail}
      checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <RowContent {...row} />
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.primaryTint,
  },
  dangerBadge: { backgroundColor: colors.dangerTint },
  words: { flex: 1 },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.surface },
});
