import type { CSSProperties } from 'react';
import { colors, radius, size, typography } from '../../theme';
import { Text } from '../ui';
import type * as Native from './BirthDateField';

export const BirthDateField: typeof Native.BirthDateField = ({ value, onChange }) => (
  <label style={styles.field}>
    <Text variant="label" color="label">
      Birth date
    </Text>
    <input
      type="date"
      autoComplete="bday"
      min="1900-01-01"
      max={new Date().toISOString().slice(0, 10)}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={styles.input}
    />
  </label>
);

const styles = {
  field: { display: 'flex', flexDirection: 'column', gap: 6 },
  input: {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.control,
    padding: '0 14px',
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radius.control,
    outlineColor: colors.primary,
    background: colors.surface,
    color: colors.text,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
  },
} satisfies Record<string, CSSProperties>;
