import { act, fireEvent, screen } from '@testing-library/react-native';
import { getOutboxRequests } from '../../../test/launchStore';
import { enterText, pressButton, pressControl } from '../../../test/interactions';
import { openContexts } from '../../../test/openContexts';
import { createTestContext, createTestPlace } from '../../../test/records';
import type { PositionFix } from '../../domain/contexts/deviceData';
import { selectRecord } from '../../redux/selectors/records';

async function openPlaces(...parameters: Parameters<typeof openContexts>) {
  const app = await openContexts(...parameters);
  await pressButton('Places map');
  return app;
}

test('saves an address with the slider’s radius, and a context of its name', async () => {
  const { store, services } = await openPlaces({});

  await enterText('Search for an address', 'baker');
  await pressButton(/12 Baker Street/);
  await enterText('Place name', 'Studio');
  fireEvent(screen.getByLabelText('Radius'), 'slidingComplete', 2000);
  expect(services.map.props?.selectedArea).toMatchObject({ lat: 51.518, radiusM: 2000 });
  await pressButton('Save');

  expect(getOutboxRequests(store)).toMatchObject([
    {
      operation: 'createPlace',
      body: { label: 'Studio', radiusM: 2000, address: '12 Baker Street, London' },
    },
    { operation: 'createContext', body: { name: 'Studio', type: 'place' } },
  ]);
});

test('"Use my position" explains the permission, then drops a pin there', async () => {
  const { services } = await openPlaces({});
  services.location.position = { lat: 32.08, lng: 34.78, accuracyM: 5 };

  await pressButton('Use my position');
  await pressButton('Continue');

  expect(services.map.props?.selectedArea).toEqual({
    label: '',
    lat: 32.08,
    lng: 34.78,
    radiusM: 150,
    address: '',
  });
});

test('says when there is no position', async () => {
  await openPlaces({}, ({ permissions }) => permissions.setStatus('location', 'granted'));

  await pressButton('Use my position');

  expect(screen.getByText(/Couldn’t find your position/)).toBeOnTheScreen();
});

test('with no match, says so and still drops a pin', async () => {
  const { services } = await openPlaces({});

  await enterText('Search for an address', 'Atlantis');
  await screen.findByText('No address found');
  await act(async () => services.map.props?.onLongPress({ lat: 1, lng: 2 }));

  expect(screen.getByText('Dropped pin')).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  const { services } = await openPlaces({});
  services.placeSearch.isFailing = true;
  await enterText('Search for an address', 'malaga');
  await screen.findByText('Address search isn’t answering');
  services.placeSearch.isFailing = false;

  await pressButton('Try again');

  expect(await screen.findByText('Málaga')).toBeOnTheScreen();
});

test('searches saved places on the device, ignoring accents', async () => {
  const place = [createTestPlace({ label: 'Gym' }), createTestPlace({ label: 'Café' })];
  const { services } = await openPlaces({ place });
  await pressControl('List', 'radio');

  await enterText('Search your places', 'cafe');

  expect(screen.getByText('Café')).toBeOnTheScreen();
  expect(screen.queryByText('Gym')).toBeNull();
  expect(services.placeSearch.searchedTexts).toEqual([]);
});

test('a place opened from the list shows its form after an unfinished address search', async () => {
  await openPlaces({ place: [createTestPlace({ label: 'Gym' })] });
  await enterText('Search for an address', 'bak');
  await pressControl('List', 'radio');

  await pressButton(/^Gym/);

  expect(screen.getByDisplayValue('Gym')).toBeOnTheScreen();
});

test('Undo restores a deleted place to its context', async () => {
  const place = createTestPlace();
  const context = createTestContext({ type: 'place', placeId: place.id });
  const { store, services } = await openPlaces({ place: [place], context: [context] });
  const getPlaceId = () => selectRecord(store.getState(), 'context', context.id)?.placeId;
  await act(async () => services.map.props?.onPinPress(place.id));

  await pressButton('Delete place');
  expect(getPlaceId()).toBeNull();
  await pressButton('Undo');

  expect(getPlaceId()).toBe(place.id);
});

test('says that a place has no context when another place’s context has its name', async () => {
  const place = createTestPlace({ label: 'Office' });
  const context = createTestContext({ name: 'Office', type: 'place', placeId: place.id });
  const { services } = await openPlaces({ place: [place], context: [context] });
  await act(async () => services.map.props?.onLongPress({ lat: 1, lng: 2 }));

  await enterText('Place name', 'Office');
  await pressButton('Save');

  expect(screen.getByText(/is already in use/)).toBeOnTheScreen();
});

test('a fix that arrives after the map is left drops no pin', async () => {
  const { services } = await openPlaces({}, ({ permissions }) =>
    permissions.setStatus('location', 'granted'),
  );
  let resolveFix: (fix: PositionFix) => void;
  services.location.getPosition = () => new Promise((resolve) => (resolveFix = resolve));
  await pressButton('Use my position');
  await pressControl('List', 'radio');

  await act(async () => resolveFix({ lat: 1, lng: 2, accuracyM: 5, timestamp: 0 }));

  expect(screen.queryByLabelText('Place name')).toBeNull();
});

test('a place needs a name', async () => {
  const { store, services } = await openPlaces({});
  await act(async () => services.map.props?.onLongPress({ lat: 1, lng: 2 }));

  await pressButton('Save');

  expect(screen.getByText('Give the place a name.')).toBeOnTheScreen();
  expect(getOutboxRequests(store)).toEqual([]);
});

test('without a map, shows the list and says why', async () => {
  await openPlaces({ place: [createTestPlace({ label: 'Gym' })] }, ({ map }) => {
    map.MapView = null;
  });

  expect(screen.getByText('Gym')).toBeOnTheScreen();
  expect(screen.getByText(/has no Google Maps key/)).toBeOnTheScreen();
});
