import { describePayment, getPaymentBadge } from '../paymentStatus';

const heldPayment = { status: 'held', direction: 'spent', createdAt: '2027-06-01T10:00:00Z' };

test.each([
  [{ status: 'pending' }, 'Processing', 'Waiting for the bank to confirm'],
  [{ status: 'failed', failureReason: 'Card expired.' }, 'Failed', 'Card expired.'],
  [{}, 'Held', 'Waiting for a reply to your offer'],
  [{ payoutDate: '2027-06-13' }, 'Held', 'Pays out Sun 13 June'],
  [{ disputed: true }, 'On hold', 'Held until the reported problem is settled'],
  [{ settlementType: 'release' }, 'Held', 'Paying out now'],
  [
    { direction: 'earned', awaitingPayoutAccount: true },
    'Held',
    'Add your payout account to be paid',
  ],
  [{ settlementType: 'refund' }, 'Refunding', 'On its way back to you'],
  [
    { status: 'refunded', settledAt: '2027-06-12T23:30:00Z' },
    'Refunded',
    'Returned to you 13 June',
  ],
  [{ status: 'released', settledAt: '2027-06-13T12:00:00Z' }, 'Paid', 'Sun 13 June'],
])('a payment with %j shows %s: %s', (overrides, expectedLabel, expectedDescription) => {
  const payment = { ...heldPayment, ...overrides };

  expect(getPaymentBadge(payment).label).toBe(expectedLabel);
  expect(describePayment(payment)).toBe(expectedDescription);
});
