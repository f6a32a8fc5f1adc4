import { getFeedBadge } from '../feedBadge';

const now = new Date('2027-06-11T13:00:00Z');
const job = { startsAt: '2027-06-19T20:00:00Z', createdAt: '2027-06-01T09:00:00Z' };
const startsTonight = { startsAt: '2027-06-11T20:00:00Z' };
const recentlyPosted = { createdAt: '2027-06-11T12:00:00Z' };

test('an older job that starts days ahead has no badge', () => {
  expect(getFeedBadge(job, now)).toBeNull();
});

test('a recently posted job is marked as new', () => {
  expect(getFeedBadge({ ...job, ...recentlyPosted }, now)?.label).toBe('New');
});

test('an imminent start takes precedence over a recent post', () => {
  expect(getFeedBadge({ ...startsTonight, ...recentlyPosted }, now)?.label).toBe('In 7 h');
});

test('an application takes precedence over an imminent start', () => {
  const badge = getFeedBadge({ ...job, ...startsTonight, applicationStatus: 'applied' }, now);

  expect(badge?.label).toBe('Applied');
});
