import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { renderComponent } from '../../../test/renderComponent';
import type { MapViewProps } from '../map';
import { createMapService } from './map';
import { NativeMapView } from './NativeMapView';

jest.mock('react-native-config', () => ({}));
// The clustering library runs for real, over views that stand in for the native map.
jest.mock('react-native-maps', () => {
  const { createElement } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  const createStub = (testID: string) => (props: object) =>
    createElement(View, { ...props, testID });
  return {
    __esModule: true,
    default: createStub('map'),
    Marker: createStub('marker'),
    Circle: createStub('circle'),
  };
});

const AREA = { lat: 51.5, lng: 0, radiusM: 3000 };

function renderMap(props: Partial<MapViewProps>) {
  const handlers = { onPinPress: jest.fn(), onLongPress: jest.fn() };
  renderComponent(
    <NativeMapView pins={[]} selectedArea={null} visibleArea={AREA} {...handlers} {...props} />,
  );
  return handlers;
}

test.each([
  ['ios', undefined, NativeMapView],
  ['android', 'key', NativeMapView],
  ['android', '', null],
] as const)(
  'on %s with the Maps key %p, has the expected map view',
  (platform, key, expectedView) => {
    const replacedProperty = jest.replaceProperty(Platform, 'OS', platform);
    Object.assign(Config, { GOOGLE_MAPS_API_KEY: key });

    expect(createMapService().MapView).toBe(expectedView);
    replacedProperty.restore();
  },
);

test('clusters nearby pins, but not the selected one', () => {
  const pins = [
    { id: 'a', label: 'A', lat: 51.5, lng: 0 },
    { id: 'b', label: 'B', lat: 51.5001, lng: 0 },
  ];
  renderMap({ pins, selectedArea: { lat: 51.5, lng: 0, radiusM: 150 } });

  expect(screen.getAllByTestId('marker')).toHaveLength(2);
  expect(screen.getByText('2')).toBeOnTheScreen();
  expect(screen.getByTestId('circle')).toHaveProp('radius', 150);
});

test('reports a pressed pin by its id', () => {
  const { onPinPress } = renderMap({ pins: [{ id: 'a', label: 'A', lat: 51.5, lng: 0 }] });

  fireEvent.press(screen.getByTestId('marker'));

  expect(onPinPress).toHaveBeenCalledWith('a');
});

test('reports the coordinates of a long press', () => {
  const { onLongPress } = renderMap({});

  fireEvent(screen.getByTestId('map'), 'longPress', {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });

  expect(onLongPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('keeps a region near a pole on the globe', () => {
  renderMap({ visibleArea: { lat: 89, lng: 0, radiusM: 500_000 } });

  expect(screen.getByTestId('map').props.initialRegion).toEqual({
    latitude: 89,
    longitude: 0,
    latitudeDelta: 2,
    longitudeDelta: 180,
  });
});
