import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MonthCalendar } from '../MonthCalendar';

const onDayPress = jest.fn();

beforeEach(async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  render(
    <MonthCalendar
      month="2027-06"
      selectedDates={['2027-06-12']}
      markers={{ '2027-06-19': ['success'], '2027-06-12': ['success'], '2027-07-03': ['success'] }}
      legend={[{ tone: 'success', label: 'Booked' }]}
      onDayPress={onDayPress}
      onMonthChange={jest.fn()}
    />,
  );
  await screen.findByRole('button', { name: /30 June/ });
});

test("a legend entry's accessible name lists its dates in the month", () => {
  expect(screen.getByLabelText('Booked, 12 June, 19 June')).toBeOnTheScreen();
});

test("a day's accessible name has its date and markers", () => {
  expect(screen.getByRole('button', { name: /^Sat,? 19 June · Booked$/ })).toBeOnTheScreen();
});

test('a selected day has the selected state', () => {
  expect(screen.getByRole('button', { name: /12 June/ })).toBeSelected();
});

test('pressing a day reports its date', () => {
  fireEvent.press(screen.getByRole('button', { name: /19 June/ }));

  expect(onDayPress).toHaveBeenCalledWith('2027-06-19');
});
