import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ConfigContext } from '@/hooks/useConfig';
import { MomentInput } from './MomentInput';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-router', () => ({}));
jest.mock('react-native-safe-area-context', () => ({ useSafeAreaInsets: () => ({ bottom: 0 }) }));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('the system’s picker opens once on the field’s day, and gives the day picked', () => {
  const onChange = jest.fn();
  const field = () => (
    <ConfigContext value={{ config: { town: { timeZone: 'Pacific/Auckland' } } }}>
      <MomentInput mode="date" label="Day" value="2027-03-01" onChange={(day) => onChange(day)} />
    </ConfigContext>
  );
  render(field());
  fireEvent.press(screen.getByRole('button', { name: 'Day: 1 March 2027' }));
  screen.rerender(field());

  const pickers =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getAllByType('DateTimePicker').map(({ props }) => props)
      : DateTimePickerAndroid.open.mock.calls.flat();
  expect(pickers).toMatchObject([{ value: new Date('2027-03-01T12:00Z'), timeZoneName: 'UTC' }]);
  act(() => pickers[0].onChange({ type: 'set' }, new Date('2027-03-09T12:00Z')));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onChange.mock.calls).toEqual([['2027-03-09']]);
});
