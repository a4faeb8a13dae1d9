import { fireEvent, render, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';
import { LocationBanner } from '@/components/map/LocationBanner';
import { findPosition } from './location';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location');

const fixAt = (latitude) => ({ coords: { latitude, longitude: 3.88 } });
const foundAt = (lat) => ({ status: 'found', position: { lat, lng: 3.88 } });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(43.1));
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(43.2));
});

test('a refusal reads no position, and its banner leads to the phone’s settings', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  render(<LocationBanner {...await findPosition({ ask: true })} />);
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  expect(screen.getByText(/allow location for this app/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test('back from the settings, the position is read without asking again', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
  expect(await findPosition({ ask: false })).toEqual(foundAt(43.2));
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a recent position serves at once, and stays when the GPS never answers', async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
  const onRecent = jest.fn();
  const finding = findPosition({ ask: true, onRecent });
  await jest.advanceTimersByTimeAsync(0);
  expect(onRecent).toHaveBeenCalledWith(foundAt(43.1));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await finding).toEqual(foundAt(43.1));
});
