import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { createBooker, createJob, createPerformer, upgradeToPro } from '@test/fixtures';
import { fillField, pressButton, renderApp, toggleCheckbox } from '@test/jest';

// An automatic mock would load Expo's runtime again, which replaces the global fetch.
jest.mock('expo-location', () => ({
  Accuracy: {},
  enableNetworkProviderAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const TRURO = { lat: 50.26526, lng: -5.05436 };

function mockLocation(granted: boolean, position?: Promise<unknown>) {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ granted });
  (getCurrentPositionAsync as jest.Mock).mockReturnValue(position);
}

async function requestCurrentLocation() {
  await pressButton('Change location');
  await pressButton('Use my location');
}

beforeAll(async () => {
  const booker = await createBooker();
  await upgradeToPro(booker);
  await createJob(booker);
  await createJob(booker, { title: 'Friday night DJ', actKind: 'dj' });
  await createJob(booker, {
    title: 'Keys in Truro',
    venue: { name: 'Old Bakery', address: '1 Malpas Road', ...TRURO },
  });
});

test('My acts hides jobs for other kinds of act', async () => {
  await renderApp({ account: await createPerformer({ actKinds: ['dj'] }) });
  await screen.findByText('Drums for a wedding band');

  fireEvent.press(screen.getByRole('checkbox', { name: 'My acts' }));

  expect(await screen.findByText('Friday night DJ')).toBeOnTheScreen();
  expect(screen.queryByText('Drums for a wedding band')).toBeNull();
});

test('closing the filter sheet discards its changes', async () => {
  await renderApp({ account: await createPerformer() });
  await pressButton('Filters');
  await toggleCheckbox('DJ');

  await pressButton('Close');

  expect(await screen.findByText('Drums for a wedding band')).toBeOnTheScreen();
});

describe('with the device in another town', () => {
  beforeEach(() => {
    mockLocation(true, Promise.resolve({ coords: { latitude: TRURO.lat, longitude: TRURO.lng } }));
  });

  test('the current location replaces the home area', async () => {
    await renderApp({ account: await createPerformer() });

    await requestCurrentLocation();

    expect(await screen.findByText('Keys in Truro')).toBeOnTheScreen();
    expect(screen.queryByText('Drums for a wedding band')).toBeNull();
  });

  test('the current location is not written to storage', async () => {
    const { restartApp } = await renderApp({ account: await createPerformer() });
    await screen.findByText('Drums for a wedding band');
    await requestCurrentLocation();
    await screen.findByText('Keys in Truro');

    await restartApp();

    const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain('Drums for a wedding band');
    expect(storedText).not.toContain(String(TRURO.lat));
  });
});

test('with location denied, a typed town sets the origin', async () => {
  mockLocation(false);
  await renderApp({ account: await createPerformer() });
  await requestCurrentLocation();
  await screen.findByText(/Location is off/);

  await fillField('Somewhere else', 'truro');
  await pressButton(/^Truro, Cornwall/);

  expect(await screen.findByText('Keys in Truro')).toBeOnTheScreen();
});
