import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { confirmPickerValue, getNativePicker } from '@test/jest/device';

import { DateTimePicker } from '../DateTimePicker';

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const MINIMUM_DATE = new Date(1900, 0, 1);
const BIRTH_DATE = new Date(1962, 3, 9);

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <DateTimePicker
        mode="date"
        label="Date of birth"
        value={new Date(2000, 0, 1)}
        minimumDate={MINIMUM_DATE}
        {...callbacks}
      />
    </SafeAreaInsetsContext>,
  );
  return callbacks;
}

test('confirms the chosen date once', () => {
  const { onConfirm } = renderPicker();

  confirmPickerValue(BIRTH_DATE);

  expect(onConfirm.mock.calls).toEqual([[BIRTH_DATE]]);
});

test('passes a minimum date before 1970 to the native picker', () => {
  renderPicker();

  expect(getNativePicker().props.minimumDate).toEqual(MINIMUM_DATE);
});

test('cancelling confirms nothing', () => {
  const { onConfirm, onDismiss } = renderPicker();

  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  else act(() => getNativePicker().props.onDismiss());

  expect(onDismiss).toHaveBeenCalled();
  expect(onConfirm).not.toHaveBeenCalled();
});
