import { fireEvent, render, screen } from '@testing-library/react-native';

import { RadiusSlider } from '../RadiusSlider';

test.each([
  ['increment', 25, 'km', 30],
  ['decrement', 5, 'km', 5],
  ['increment', 24, 'miles', 32],
  ['increment', 193, 'miles', 193],
])('%s from %d km, shown in %s, gives %d km', (actionName, radiusKm, unit, expectedKm) => {
  const onChange = jest.fn();
  render(<RadiusSlider label="Radius" value={radiusKm} distanceUnit={unit} onChange={onChange} />);

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedKm);
});
