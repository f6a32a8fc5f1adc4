import { createFormControl } from 'react-hook-form';

import { ApiError } from '../errors';
import { applyFieldErrors } from '../fieldErrors';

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
