import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { ListRow } from '../ui';

export interface BirthDateFieldProps {
  /** `YYYY-MM-DD`, or empty until a day is chosen. */
  value: string;
  onChange(birthDate: string): void;
}

const OPENS_AT = '2000-01-01';

/** The picker works in UTC, so that no time zone can shift the day. */
export function BirthDateField({ value, onChange }: BirthDateFieldProps): ReactNode {
  const picker = {
    mode: 'date',
    display: 'spinner',
    timeZoneName: 'UTC',
    value: new Date(`${value || OPENS_AT}T12:00:00Z`),
    minimumDate: new Date('1900-01-01T12:00:00Z'),
    maximumDate: new Date(),
    onValueChange: (_event: unknown, day: Date) => onChange(day.toISOString().slice(0, 10)),
  } as const;

  if (Platform.OS === 'ios')
    return <DateTimePicker {...picker} aria-label="Birth date" themeVariant="light" />;
  return (
    <ListRow
      icon="calendar-outline"
      label="Birth date"
      detail={
        value
          ? picker.value.toLocaleDateString(undefined, { dateStyle: 'long', timeZone: 'UTC' })
          : 'Choose a day'
      }
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
