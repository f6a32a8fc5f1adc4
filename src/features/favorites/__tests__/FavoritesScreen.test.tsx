import { screen } from '@testing-library/react-native';

import { createBooker, createFavorite } from '@test/fixtures';
import { pressButton, renderApp } from '@test/jest';

async function removeOnlyFavorite() {
  const booker = await createBooker();
  await createFavorite(booker, 'Mina Kowal');
  await renderApp({ account: booker, path: '/favorites' });
  await pressButton('Remove Mina Kowal from your trusted list');
}

test('removing the last favorite shows the empty state', async () => {
  await removeOnlyFavorite();

  expect(await screen.findByText('Who would you call first?')).toBeOnTheScreen();
});

test('Undo restores a removed favorite', async () => {
  await removeOnlyFavorite();
  await screen.findByText('Who would you call first?');

  await pressButton('Undo');

  expect(await screen.findByText('Mina Kowal')).toBeOnTheScreen();
});
