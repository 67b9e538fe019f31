import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderInApp } from '@/test/render';
import { DateField } from '.';

const MORNING = new Date(2020, 2, 8, 0, 5);
const NIGHT = new Date(2020, 2, 8, 23, 55);

function openField() {
  const onChange = jest.fn();
  renderInApp(<DateField label="Date" value="2020-03-01" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Date: 1 Mar 2020' }));
  return onChange;
}

afterEach(() => void (Platform.OS = 'ios'));

test.each([MORNING, NIGHT])('iOS opens on the same day, and gives the day chosen at %s', async (moment) => {
  const onChange = openField();
  await screen.findByRole('button', { name: 'Done' });
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  expect(picker.props.value).toEqual(new Date(2020, 2, 1));
  fireEvent(picker.children[0], 'change', { nativeEvent: { timestamp: moment.getTime() } });
  expect(onChange).toHaveBeenCalledWith('2020-03-08');
});

test.each([MORNING, NIGHT])('Android opens its own dialog, and gives the day chosen at %s', (moment) => {
  Platform.OS = 'android';
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = openField();
  const [dialog] = open.mock.lastCall;
  expect(dialog.value).toEqual(new Date(2020, 2, 1));
  act(() => dialog.onValueChange({}, moment));
  expect(onChange).toHaveBeenCalledWith('2020-03-08');
});
