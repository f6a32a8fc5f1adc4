import { getNotificationHref } from '../notificationHref';

test.each([
  [{ refType: 'job' }, '/jobs/42'],
  [{ refType: 'applicants' }, '/jobs/42/applicants'],
  [{ refType: 'applicants', performerId: '7' }, '/jobs/42/applicants?performerId=7'],
  [{ refType: 'offer' }, '/offers/42'],
  [{ refType: 'booking' }, '/bookings/42'],
  [{ refType: 'thread' }, '/threads/42'],
  [{ refType: 'payment' }, '/payments/42'],
  [{ refType: 'payout_account' }, '/payments/payout-account'],
])('%j opens %s', (target, expectedHref) => {
  expect(getNotificationHref({ notificationId: '1', refId: '42', ...target })).toBe(expectedHref);
});
