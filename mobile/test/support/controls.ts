import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

// Returns nothing, since a handler's promise may be waiting for the test's next press.
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectGone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function pickBirthDate(date: Date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await press(/^Birth date/);
  if (Platform.OS === 'android') {
    return act(async () => openDialog.mock.lastCall[0].onValueChange({}, date));
  }
  await screen.findByText('Done');
  await act(async () => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
  await press('Done');
  await waitFor(() => expect(screen.queryByText('Done') === null).toBe(true));
}
