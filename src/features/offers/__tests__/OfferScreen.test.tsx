import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/lib/queryClient';
import { synchronizeClock } from '@/stores/clockStore';
import {
  callApi,
  createBooking,
  createFavorite,
  createJobWithApplicant,
  createOffer,
  createPaidOffer,
  createPerformer,
} from '@test/fixtures';
import { pressButton, renderApp, setNetworkCondition } from '@test/jest';

describe('for the performer', () => {
  test('accepting leads through the confirmation to the booking with its address', async () => {
    const { booker, performer, job } = await createJobWithApplicant();
    const offer = await createPaidOffer(booker, job, performer);
    await renderApp({ account: performer, path: `/offers/${offer.id}` });

    await pressButton('Accept offer');
    await screen.findByText("You're booked");
    await pressButton('View booking');

    expect(await screen.findByText('12 Quay Road, Plymouth')).toBeOnTheScreen();
  });

  test('an offer that overlaps a booking says why it cannot be accepted', async () => {
    const { booker, performer, job } = await createJobWithApplicant();
    const offer = await createPaidOffer(booker, job, performer);
    await createBooking({ performer });

    await renderApp({ account: performer, path: `/offers/${offer.id}` });

    expect(await screen.findByText(/clashes with a booking/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Accept offer' })).toBeDisabled();
  });

  test('a fee below the posted one shows the difference', async () => {
    const { booker, performer, job } = await createJobWithApplicant();
    const offer = await createPaidOffer(booker, job, performer, { feeMinor: 19000 });

    await renderApp({ account: performer, path: `/offers/${offer.id}` });

    expect(await screen.findByText('£30 below the post')).toBeOnTheScreen();
  });

  test('the offer expires at its deadline while offline', async () => {
    const { booker, performer, job } = await createJobWithApplicant();
    const offer = await createPaidOffer(booker, job, performer);
    await renderApp({ account: performer, path: `/offers/${offer.id}` });
    await screen.findByText('2 h left');
    setNetworkCondition('offline');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    act(() => synchronizeClock(Date.parse(offer.expiresAt) + 60_000));

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept offer' })).toBeNull();
  });

  test("another performer's offer is not available", async () => {
    const { booker, performer, job } = await createJobWithApplicant();
    const offer = await createOffer(booker, job, performer);

    await renderApp({ account: await createPerformer(), path: `/offers/${offer.id}` });

    await waitFor(() => expect(screen.getByText('Offer not available')).toBeOnTheScreen());
  });
});

describe('for the booker of an offer queue', () => {
  async function createOfferQueue() {
    const { booker, performer, job } = await createJobWithApplicant();
    const queuedPerformers = [
      await createFavorite(booker, 'Mina Kowal'),
      await createFavorite(booker, 'Theo Brandt'),
    ];
    const offer = await createPaidOffer(booker, job, performer, {
      queuedPerformerIds: queuedPerformers.map(({ user }) => user.id),
    });
    return { booker, performer, queuedPerformers, offer };
  }

  test('the first offer leads to the current one, past a skipped performer', async () => {
    const { booker, performer, queuedPerformers, offer } = await createOfferQueue();
    await createBooking({ performer: queuedPerformers[0] });
    await callApi(performer, 'POST', `/offers/${offer.id}/decline`);

    await renderApp({ account: booker, path: `/offers/${offer.id}` });

    expect(await screen.findByText('Your offer to Theo Brandt')).toBeOnTheScreen();
    expect(screen.getByText('Skipped')).toBeOnTheScreen();
  });

  test('stopping the queue refunds the fee', async () => {
    const { booker, offer } = await createOfferQueue();
    await renderApp({ account: booker, path: `/offers/${offer.id}` });

    await pressButton('Stop offers');
    await pressButton('Yes, stop offers');

    expect(await screen.findByText('Your £220 has been refunded in full.')).toBeOnTheScreen();
  });
});
