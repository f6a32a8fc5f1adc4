import { screen, waitFor } from '@testing-library/react-native';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { parseLocalDate } from '@/utils/dates';
import { createBooking, createPerformer } from '@test/fixtures';
import { pickDateTime, pressButton, renderApp } from '@test/jest';

test('a booker starts on Spent', async () => {
  const { booker } = await createBooking();

  await renderApp({ account: booker, path: '/payments' });

  expect(
    await screen.findByRole('button', { name: /Harbour Hall · £220 · Held · Pays out/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole(TAB_ROLE, { name: 'Spent' })).toBeSelected();
});

test('each currency has its own total', async () => {
  const { performer } = await createBooking({ feeMinor: 15045 });
  await createBooking({ performer, startOffsetHours: 96, feeMinor: 10000 });
  await createBooking({ performer, startOffsetHours: 120, feeMinor: 15000, currency: 'JPY' });

  await renderApp({ account: performer, path: '/payments' });

  expect(await screen.findByText('£250.45')).toBeOnTheScreen();
  expect(screen.getAllByText('Held for you')).toHaveLength(2);
});

test('a shared receipt names the amount and both parties', async () => {
  const { performer, booking } = await createBooking();
  const { device } = await renderApp({
    account: performer,
    path: `/payments/${booking.paymentId}`,
  });

  await pressButton('Share receipt');

  expect(device.adapters.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/£220 \(Held\).*From: Ben Carter\nTo: Priya Nair/s),
  );
});

test("another user's receipt is shown as unavailable", async () => {
  const { booking } = await createBooking();

  await renderApp({ account: await createPerformer(), path: `/payments/${booking.paymentId}` });

  await waitFor(() => expect(screen.getByText('No longer available')).toBeOnTheScreen());
});

test('the export holds only the payments of the chosen dates', async () => {
  const { performer, job } = await createBooking({ title: 'Café gig' });
  await createBooking({ performer, title: 'Later gig', startOffsetHours: 240 });
  const { device } = await renderApp({ account: performer, path: '/payments' });
  await pressButton('Export payments');
  await pickDateTime('From', parseLocalDate(job.date));
  await pickDateTime('To', parseLocalDate(job.date));

  await pressButton('Export CSV');

  await waitFor(() => expect(device.adapters.shareFile).toHaveBeenCalled());
  const [{ contents }] = device.adapters.shareFile.mock.lastCall;
  expect(contents).toContain('Café gig');
  expect(contents).not.toContain('Later gig');
});

test('an export range that ends before it starts is refused under the field', async () => {
  await renderApp({ account: await createPerformer(), path: '/payments' });
  await pressButton('Export payments');

  await pickDateTime('To', parseLocalDate('2021-01-01'));

  expect(screen.getByText("The end can't be before the start.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
});
