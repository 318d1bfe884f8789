import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { BirthDateField } from './BirthDateField';

test("the phone's own picker works in UTC, and gives the day unshifted", () => {
  const onChange = jest.fn();
  render(<BirthDateField value="" onChange={onChange} />);

  const field = screen.getByLabelText(/^Birth date/);
  fireEvent.press(field);
  const picker = Platform.OS === 'ios' ? field.props : DateTimePickerAndroid.open.mock.lastCall[0];
  expect(picker.timeZoneName).toBe('UTC');
  picker.onValueChange({}, new Date('1996-02-29T23:30:00Z'));
  expect(onChange).toHaveBeenCalledWith('1996-02-29');
});
