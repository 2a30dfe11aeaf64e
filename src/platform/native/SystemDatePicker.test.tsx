import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../test/renderWithProviders';
import type { DatePickerProps } from '../datePicker';
import { SystemDatePicker } from './SystemDatePicker';

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

const INITIAL_VALUE = new Date('2027-01-17T07:00:00Z');
const PICKED_DAY = new Date('2027-01-20T07:00:00Z');
const PICKED_TIME = new Date('2027-01-20T16:30:00Z');

async function openPicker(props: Partial<DatePickerProps> = {}) {
  const handlers = { onConfirm: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(
    <SystemDatePicker isOpen mode="datetime" title="Starts" value={INITIAL_VALUE} {...handlers} {...props} />,
  );
  return handlers;
}

function defineIosTests() {
  async function pickValue(value: Date) {
    const nativeEvent = { timestamp: value.getTime(), utcOffset: 180 };
    await fireEvent(await screen.findByTestId('system-date-picker'), 'change', { nativeEvent });
  }

  it('shows Istanbul time in the language of the app', async () => {
    await openPicker();
    expect((await screen.findByTestId('system-date-picker')).props).toMatchObject({
      timeZoneName: 'Europe/Istanbul',
      locale: 'en',
    });
  });

  it('reports the picked value only on Done', async () => {
    const { onConfirm } = await openPicker();
    await pickValue(PICKED_DAY);
    await pickValue(PICKED_TIME);
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it('runs the clear action and closes', async () => {
    const onPress = jest.fn();
    const { onClose } = await openPicker({ clearAction: { label: 'No end', onPress } });
    await userEvent.press(await screen.findByRole('button', { name: 'No end' }));
    expect([onPress.mock.calls.length, onClose.mock.calls.length]).toEqual([1, 1]);
  });
}

function defineAndroidTests() {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const getDialog = () => openDialog.mock.lastCall![0];
  const pickValue = (value: Date) =>
    act(() =>
      getDialog().onValueChange?.({ nativeEvent: { timestamp: value.getTime(), utcOffset: 180 } }, value),
    );
  beforeEach(() => openDialog.mockClear());

  it('asks for the date and then for the time on that date, in Istanbul time', async () => {
    const { onConfirm } = await openPicker();
    await pickValue(PICKED_DAY);
    await pickValue(PICKED_TIME);
    expect(openDialog.mock.calls.flat()).toMatchObject([
      { mode: 'date', value: INITIAL_VALUE, timeZoneName: 'Europe/Istanbul' },
      { mode: 'time', value: PICKED_DAY, timeZoneName: 'Europe/Istanbul' },
    ]);
    expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
  });

  it('skips the time dialog in date mode', async () => {
    const { onConfirm } = await openPicker({ mode: 'date' });
    await pickValue(PICKED_DAY);
    expect(onConfirm).toHaveBeenCalledWith(PICKED_DAY);
  });

  it('discards the date when the time dialog is dismissed', async () => {
    const { onConfirm, onClose } = await openPicker();
    await pickValue(PICKED_DAY);
    await act(() => getDialog().onDismiss?.());
    expect([onConfirm.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
  });

  it('runs the clear action from the neutral button and closes', async () => {
    const onPress = jest.fn();
    const { onClose } = await openPicker({ clearAction: { label: 'No end', onPress } });
    await act(() => getDialog().onNeutralButtonPress?.());
    expect([onPress.mock.calls.length, onClose.mock.calls.length]).toEqual([1, 1]);
  });
}

describe(
  `SystemDatePicker on ${Platform.OS}`,
  Platform.OS === 'android' ? defineAndroidTests : defineIosTests,
);
