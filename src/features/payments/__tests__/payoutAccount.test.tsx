import { screen } from '@testing-library/react-native';

import { callApi, createPerformer } from '@test/fixtures';
import { fillField, pressButton, renderApp } from '@test/jest';

async function fillPayoutForm(accountNumber) {
  await renderApp({ account: await createPerformer(), path: '/payments' });
  await pressButton('Payout account, Not added');
  await fillField('Name on the account', 'Priya Nair');
  await fillField('Account number or IBAN', accountNumber);
}

test('an IBAN typed in lower case with spaces is saved', async () => {
  await fillPayoutForm(' gb29 nwbk 6016 1331 9268 19 ');

  await pressButton('Save payout account');

  expect(
    await screen.findByRole('button', { name: 'Payout account, •••• 6819' }),
  ).toBeOnTheScreen();
});

test('a malformed number gets a message and keeps what was typed', async () => {
  await fillPayoutForm('12');

  await pressButton('Save payout account');

  expect(await screen.findByText(/Enter 4 to 34 letters or digits/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name on the account')).toHaveDisplayValue('Priya Nair');
});

test("the provider's refusal is shown under the number", async () => {
  await fillPayoutForm('31926819');
  await callApi(null, 'PUT', '/dev/payments/next-outcome', {
    operation: 'add_payout',
    outcome: 'fail',
    reason: 'The account is closed.',
  });

  await pressButton('Save payout account');

  expect(await screen.findByHintText(/The account is closed/)).toHaveDisplayValue('31926819');
});

test('leaving with typed details asks first', async () => {
  await fillPayoutForm('31926819');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
