import { ApiError, getErrorMessage } from '../errors';

test("appends the provider's reason", () => {
  const error = new ApiError({ code: 'payment_failed', message: '', reason: 'Card expired.' });

  expect(getErrorMessage(error)).toBe("The payment didn't go through. Card expired.");
});

test.each([
  ['a code from a newer server', new ApiError({ code: 'new_code', message: 'technical text' })],
  ['an exception', new TypeError('technical text')],
])('shows no technical text for %s', (_description, error) => {
  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});
