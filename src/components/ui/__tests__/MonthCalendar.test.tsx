import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { MonthCalendar } from '../MonthCalendar';

beforeEach(() => {
  render(
    <MonthCalendar
      month="2027-06"
      selectedDates={['2027-06-12']}
      markers={{ '2027-06-19': ['success'], '2027-06-12': ['success'], '2027-07-03': ['success'] }}
      legend={[{ tone: 'success', label: 'Booked' }]}
      onDayPress={jest.fn()}
      onMonthChange={jest.fn()}
    />,
  );
});

test("a legend entry's accessible name lists its dates in the month", () => {
  expect(screen.getByLabelText('Booked, 12 June, 19 June')).toBeOnTheScreen();
});

test('pressing a day announces its date, markers and selection', () => {
  fireEvent.press(screen.getByRole('button', { name: '12' }));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Sat,? 12 June · Booked · Selected$/),
  );
});
