import { screen } from '@testing-library/react-native';

import { fillField, pressButton, toggleCheckbox } from './actions';
import { pickDateTime } from './device';

export async function fillIdentity(dob = new Date(1990, 3, 9)) {
  await fillField('Name', 'Sam Reed');
  await pickDateTime('Date of birth', dob);
}

export async function fillCredentials(email: string, password = 'correct horse battery') {
  await fillField('Email', email);
  await fillField('Password', password);
}

/** Goes from a filled first step of sign-up to a musician's account in Plymouth. */
export async function completeSignUp() {
  await pressButton('Continue');
  await toggleCheckbox('I perform');
  await toggleCheckbox('Musician');
  await pressButton('Continue');
  await fillField('Town', 'plymouth');
  await pressButton(/^Plymouth, .*GB$/);
  await pressButton('Continue');
  await screen.findByText('Put a face to the name');
  await pressButton('Create account');
}
