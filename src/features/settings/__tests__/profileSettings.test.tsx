import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { TAB_ROLE } from '@/components/ui/tabRole';
import { callApi, createPerformer } from '@test/fixtures';
import { fillField, pressButton, renderApp, setNetworkCondition, toggleCheckbox } from '@test/jest';

jest.mock('expo-location', () => ({
  Accuracy: {},
  enableNetworkProviderAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

describe('Edit profile', () => {
  async function openEditProfile() {
    const account = await createPerformer({ skills: ['musician_drums'] });
    await renderApp({ account, path: '/settings/profile' });
    return account;
  }

  async function saveProfile(account: { token: string }) {
    await pressButton('Save');
    await screen.findByText('Profile saved.');
    return callApi(account, 'GET', '/me');
  }

  test('saves the name and bio without surrounding spaces', async () => {
    const account = await openEditProfile();

    await fillField('Name', ' Priya N. ');
    await fillField('About you', 'I read charts.\n');

    expect(await saveProfile(account)).toMatchObject({
      displayName: 'Priya N.',
      bio: 'I read charts.',
    });
  });

  test('saves a recording link that was typed without a scheme', async () => {
    const account = await openEditProfile();

    await pressButton('Add a link');
    await fillField('Link 1', 'soundcloud.com/priya');

    expect(await saveProfile(account)).toMatchObject({
      recordingUrls: ['https://soundcloud.com/priya'],
    });
  });

  test('removing an act removes its skills', async () => {
    const account = await openEditProfile();

    await toggleCheckbox('Singer');
    await toggleCheckbox('Musician');

    expect(await saveProfile(account)).toMatchObject({ actKinds: ['singer'], skills: [] });
  });

  test('a name of 81 characters is reported under its field', async () => {
    await openEditProfile();

    await fillField('Name', 'a'.repeat(81));
    await pressButton('Save');

    expect(await screen.findByText('Use 80 characters or fewer.')).toBeOnTheScreen();
  });

  test('a save that cannot reach the server keeps the input', async () => {
    await openEditProfile();
    await fillField('About you', 'I read charts.');
    setNetworkCondition('server_unreachable');

    await pressButton('Save');

    await screen.findByText("You're offline. Try again when you have signal.");
    expect(screen.getByLabelText('About you')).toHaveDisplayValue('I read charts.');
  });

  test('Keep editing stays on an edited form', async () => {
    await openEditProfile();
    await fillField('About you', 'I read charts.');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('About you')).toHaveDisplayValue('I read charts.');
  });

  test('Discard leaves an edited form', async () => {
    await openEditProfile();
    await fillField('About you', 'I read charts.');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole(TAB_ROLE, { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('Home area', () => {
  async function openHomeArea({ isLocationGranted = true } = {}) {
    (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({
      granted: isLocationGranted,
    });
    const account = await createPerformer();
    await renderApp({ account, path: '/settings/home-area' });
    return account;
  }

  test.each([
    ['zurich', /^Zürich, /],
    ['Zürich', /^Zürich, /],
    ['st. albans', /^St Albans, Hertfordshire/],
  ])('typing "%s" finds the town', async (searchText, expectedName) => {
    await openHomeArea();

    await fillField('Town', searchText);

    expect(await screen.findByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('towns that share a name show their counties', async () => {
    await openHomeArea();

    await fillField('Town', 'Newport');

    expect(
      await screen.findByRole('button', { name: /^Newport, Isle of Wight/ }),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Newport, Essex/ })).toBeOnTheScreen();
  });

  test('saves the town, radius and distance unit', async () => {
    const account = await openHomeArea();
    await fillField('Town', 'harrogate');
    await pressButton(/^Harrogate, .*GB$/);
    fireEvent(screen.UNSAFE_getByType(Slider), 'valueChange', 80);
    fireEvent.press(screen.getByRole(TAB_ROLE, { name: 'Miles' }));

    await pressButton('Save');

    await screen.findByText('Home area saved.');
    expect(await callApi(account, 'GET', '/me')).toMatchObject({
      homeTown: 'Harrogate',
      radiusKm: 80,
      distanceUnit: 'miles',
    });
  });

  test('typed text is not saved until a town is chosen', async () => {
    await openHomeArea();

    await fillField('Town', 'harro');
    await pressButton('Save');

    expect(await screen.findByText(/^Choose a town from the list/)).toBeOnTheScreen();
  });

  test("the device's location selects the nearest town", async () => {
    (getCurrentPositionAsync as jest.Mock).mockResolvedValue({
      coords: { latitude: 53.797, longitude: -1.548 },
    });
    await openHomeArea();

    await pressButton('Use my location');

    expect(await screen.findByDisplayValue('Leeds')).toBeOnTheScreen();
  });

  test('a denied location permission points to the town search', async () => {
    await openHomeArea({ isLocationGranted: false });

    await pressButton('Use my location');

    expect(
      await screen.findByText('Location is off for Understudy. Type a town instead.'),
    ).toBeOnTheScreen();
  });

  test('an unavailable position points to the town search', async () => {
    (getCurrentPositionAsync as jest.Mock).mockRejectedValue(
      new Error('Location services are disabled'),
    );
    await openHomeArea();

    await pressButton('Use my location');

    expect(
      await screen.findByText("We couldn't find your location. Type a town instead."),
    ).toBeOnTheScreen();
  });
});
