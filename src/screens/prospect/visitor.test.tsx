import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Geolocation from 'react-native-geolocation-service';
import { bundledTiles } from '@domain/places/tiles';
import { newDni, newNumber } from '../../../test/customers';
import { launch, press, type } from '../../../test/native/app';
import { seedDevice } from '../../../test/prospects';
import project from '../../config/project.json';

const IN_CORDOBA = { coords: { latitude: -31.42, longitude: -64.19 } };

const drawn = name => screen.UNSAFE_queryAllByType(name);
const tileTemplate = () =>
  waitFor(() => screen.UNSAFE_getByType('UrlTile').props.urlTemplate);

async function open(tile: string, os = 'ios') {
  await launch();
  await press("I'm not a customer yet");
  jest.replaceProperty(Platform, 'OS', os);
  await press(tile);
}

function answerOnAndroid(coarse: string) {
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async permission =>
      permission === 'android.permission.ACCESS_COARSE_LOCATION'
        ? coarse
        : 'never_ask_again',
    );
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.requestAuthorization.mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation(found => found(IN_CORDOBA));
  Linking.openURL.mockResolvedValue(true);
  Object.assign(BlobUtil.fs, {
    dirs: { CacheDir: '/cache', MainBundleDir: '/apps/Mi Linea.app' },
    asset: path => `bundle-assets://${path}`,
    cp: jest.fn(async () => true),
  });
});

test("an iPhone draws the tiles in its bundle, and a pin leads to Apple's directions", async () => {
  await open('Stores');
  await screen.findByText('Nearest to you');
  expect(await tileTemplate()).toBe(
    'file:///apps/Mi%20Linea.app/tiles/light-{z}-{x}-{y}.png',
  );
  expect(drawn('MapView')[0].props.initialRegion.latitude).toBeCloseTo(-31.42);

  fireEvent.press(screen.UNSAFE_getByProps({ identifier: 'cordoba-centro' }));
  await press('Directions');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://maps.apple.com/?daddr=-31.4127,-64.1862',
  );
});

test('Android with a Maps key copies the tiles out, and draws the overlay on them', async () => {
  jest.replaceProperty(project, 'androidMapsKey', 'a key');
  answerOnAndroid('granted');
  await open('Coverage', 'android');
  await screen.findByText('Where you are');

  expect(await tileTemplate()).toBe('file:///cache/light-{z}-{x}-{y}.png');
  expect(BlobUtil.fs.cp).toHaveBeenCalledTimes(bundledTiles().length);
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith(
    'bundle-assets://tiles/light-6-20-37.png',
    '/cache/light-6-20-37.png',
  );
  expect(drawn('MapView')[0].props.mapType).toBe('none');
  expect(drawn('Polygon')).not.toEqual([]);

  await type('Search for a place', 'ushuaia');
  await press(/Ushuaia/);
  expect(await screen.findByText(/centre of town/)).toBeOnTheScreen();
});

test('Android with no Maps key, no location and no maps app still lists the stores', async () => {
  jest.replaceProperty(project, 'androidMapsKey', '');
  answerOnAndroid('never_ask_again');
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await open('Stores', 'android');
  await screen.findByText(/we don't have your location/);
  expect(drawn('MapView')).toEqual([]);

  await press(/Bahía Blanca/);
  await press('Directions');
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'geo:-38.7172,-62.2642?q=-38.7172,-62.2642',
  );
  expect(await screen.findByText(/open a maps app/)).toBeOnTheScreen();
});

test('orders a SIM, and finds it by its reference', async () => {
  await open('Order SIM');
  await type('Full name', 'Ana Pérez');
  await type('DNI', newDni());
  await type('Delivery address', 'Av. Colón 200, Córdoba');
  await press('Order my SIM');
  const reference = (await screen.findByText(/^(\w{4}-){3}/)).props.children;

  await press('Back');
  await press('Find an order');
  await type('Order reference', reference);
  await press('Find');
  expect(await screen.findByText('We have your order')).toBeOnTheScreen();
});

test('shows a device', async () => {
  const { model } = await seedDevice({ id: 'on-a-phone' });
  await open('Devices');
  await press(new RegExp(model));
  expect(await screen.findByText('Specs')).toBeOnTheScreen();
});

test('subscribes to offers', async () => {
  await open('Offers');
  await type('Phone number', newNumber());
  await press(/I agree/, 'checkbox');
  await press('Subscribe');
  const shown = await screen.findByText(/Test code/);
  await type('6-digit code', shown.props.children);
  await press('Subscribe');
  expect(await screen.findByText(/you'll get offers/)).toBeOnTheScreen();
});
