import { toFeatureConfig } from '@belfry/core/config/api';
import { resolveSettings } from '@belfry/core/config/featureSetting';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { printAsync, printToFileAsync } from 'expo-print';
import { ConfigContext } from '@/hooks/useConfig';
import { handOverFile } from '@/services/files/handOverFile';
import { provideServices } from '@/services/services';
import { showProblem } from '@/services/toast';
import { PayActions } from './PayActions';
import { ReceiptActions } from './ReceiptActions';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'made.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ arrayBuffer: async () => `bytes of ${uri}`, delete: jest.fn() })),
}));
jest.mock('@/services/files/handOverFile', () => ({ handOverFile: jest.fn() }));
jest.mock('@/services/toast', () => ({ showProblem: jest.fn() }));
jest.mock('@/components/Icon', () => ({ Icon: () => null, LineIcon: () => null, iconNamed: (name) => name }));

const now = new Date('2027-02-01T12:00:00Z');
const invoice = {
  ref: 'F-2027-0001',
  period: 'January',
  description: 'Meals <b>',
  amountCents: 1250,
  createdAt: now,
};

function show(element) {
  const features = resolveSettings({}).map((setting) => toFeatureConfig(setting, now, 'en'));
  const config = { town: { name: 'Valmont', timeZone: 'Europe/Paris' }, features };
  render(<ConfigContext value={{ config, now }}>{element}</ConfigContext>);
}

test('a phone prints the receipt or shares it as a PDF, and closing the print dialog is no error', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
  show(<ReceiptActions invoice={{ ...invoice, paidAt: '2027-01-31T23:30:00Z', paymentMethod: 'card' }} />);
  fireEvent.press(screen.getByRole('button', { name: 'Print' }));
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await waitFor(() =>
    expect(handOverFile).toHaveBeenCalledWith('Receipt F-2027-0001.pdf', 'bytes of made.pdf'),
  );

  const [{ html }] = printAsync.mock.calls[0];
  expect(html).toMatch(/Valmont.*€12\.50.*Meals &#60;b&#62;.*1 February 2027.*By card/s);
  expect(printToFileAsync).toHaveBeenCalledWith({ html });
  expect(showProblem).not.toHaveBeenCalled();
});

test.each([
  ['the town has no processor', false, /does not take card payments/],
  ['this build has no payment sheet', true, /Update the app/],
])('the reason stands in place of Pay when %s', (_, cardsAccepted, reason) => {
  provideServices({});
  show(<PayActions invoice={{ ...invoice, status: 'unpaid', cardsAccepted }} payment={{}} />);
  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
