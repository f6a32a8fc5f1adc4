import { createFormControl } from 'react-hook-form';

import { ApiError, getErrorMessage } from '../errors';
import { applyFieldErrors } from '../fieldErrors';

describe('getErrorMessage', () => {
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
});

describe('applyFieldErrors', () => {
  function createForm() {
    return createFormControl({ defaultValues: { fee: '', venue: { name: '' } } });
  }

  function createValidationError(fields) {
    return new ApiError({ code: 'validation_failed', message: '', fields });
  }

  test('puts the message under a nested field', () => {
    const form = createForm();

    const isShown = applyFieldErrors(form, createValidationError({ 'venue.name': 'too_long' }));

    expect(isShown).toBe(true);
    expect(form.getFieldState('venue.name').error?.message).toBe("That's too long.");
  });

  test("uses an override's field name and message", () => {
    const form = createForm();

    applyFieldErrors(form, createValidationError({ feeMinor: 'too_small' }), {
      feeMinor: { name: 'fee', messages: { too_small: 'Enter a fee.' } },
    });

    expect(form.getFieldState('fee').error?.message).toBe('Enter a fee.');
  });

  test('reports an error that no form field can show', () => {
    const error = createValidationError({ fee: 'invalid', version: 'required' });

    expect(applyFieldErrors(createForm(), error)).toBe(false);
  });
});
