import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';
import { createMapSurface } from '@/services/googleMaps';
import { provideServices } from '@/services/services';
import { ClusteredMap } from './ClusteredMap';
import { DirectionsButton } from './DirectionsButton';
import { PinMap } from './PinMap';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));
jest.mock('@/hooks/useConfig', () => ({ useTown: () => ({ lat: 43.6, lng: 3.88 }) }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const native = { animateCamera: jest.fn(), getCamera: jest.fn() };
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => native);
    return createElement('MapView', { ...props, testID: 'map' });
  }
  return { __esModule: true, default: MapView, Marker: 'Marker', PROVIDER_GOOGLE: 'google', native };
});
const { native } = jest.requireMock('react-native-maps');

const pin = (id, lat) => ({ id, label: id, lat, lng: 3.88 });
const nativeMap = () => screen.getByTestId('map');

function showMap(props) {
  render(<ClusteredMap Surface={createMapSurface('a key')} pins={[]} {...props} />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 240 } } });
  fireEvent(nativeMap(), 'mapReady');
}

test('Google’s map starts on the town hall, and a tap gives a position', () => {
  const onPlace = jest.fn();
  showMap({ onPlace });
  expect(nativeMap().props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: 43.6, longitude: 3.88 } },
  });
  fireEvent.press(nativeMap(), { nativeEvent: { coordinate: { latitude: 43.61, longitude: 3.87 } } });
  expect(onPlace).toHaveBeenCalledWith({ lat: 43.61, lng: 3.87 });
});

test('close pins are one cluster, which a tap zooms into', () => {
  const onOpen = jest.fn();
  showMap({ pins: [pin('Library', 43.601), pin('Market', 43.6014)], onOpen });
  expect(screen.queryByLabelText('Library')).toBeNull();
  fireEvent.press(screen.getByLabelText('2 close together'));
  expect(native.animateCamera.mock.lastCall[0]).toMatchObject({
    zoom: 18,
    center: { latitude: expect.closeTo(43.6012, 4) },
  });
  fireEvent.press(screen.getByLabelText('Library'));
  expect(onOpen).toHaveBeenCalledWith('Library');
});

test('pins on the very same spot are offered as a list', () => {
  const onOpen = jest.fn();
  showMap({ pins: [pin('Ground floor', 43.601), pin('Third floor', 43.601)], onOpen });
  fireEvent.press(screen.getByLabelText('2 close together'));
  fireEvent.press(screen.getByRole('button', { name: 'Third floor' }));
  expect(onOpen).toHaveBeenCalledWith('Third floor');
});

test('moving the map draws the pins that come into view', async () => {
  showMap({ pins: [pin('Stadium', 43.7)] });
  expect(screen.queryByLabelText('Stadium')).toBeNull();
  native.getCamera.mockResolvedValue({ center: { latitude: 43.7, longitude: 3.88 }, zoom: 15.4 });
  await act(() => nativeMap().props.onRegionChangeComplete());
  expect(screen.getByLabelText('Stadium').props.coordinate).toEqual({ latitude: 43.7, longitude: 3.88 });
});

test('with no key there is no native map, and the screen says why', () => {
  provideServices({ mapSurface: createMapSurface(undefined) });
  render(<PinMap label="Map" pins={[]} />);
  expect(screen.getByText('There is no map, because the town has not set one up.')).toBeOnTheScreen();
});

test('Directions opens the phone’s own maps app', () => {
  render(<DirectionsButton to={{ lat: 43.6, lng: 3.88 }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
  expect(openURL).toHaveBeenCalledWith(
    { ios: 'https://maps.apple.com/?daddr=43.6,3.88', android: 'geo:43.6,3.88?q=43.6,3.88' }[Platform.OS],
  );
});
