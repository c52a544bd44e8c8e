import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { createSignedInServices, dispatchAndWait } from '../../../test/account';
import { renderScreen } from '../../../test/render';
import { addTestWallet, TEST_ADDRESS } from '../../../test/wallet';
import { getTokenBySymbol } from '../../ethereum/catalog';
import { connectivityChanged, eventsReceived } from '../../slices/connectionSlice';
import { RedeemScreen } from './RedeemScreen';

const CODE = 'M4TD9XHB7Q2K';
const GIFT = { kind: 'gift', tokenAddress: getTokenBySymbol('DAI').address, amount: String(25n * 10n ** 18n) };

async function renderFormWithCode(text = CODE) {
  const services = await createSignedInServices();
  services.fakeApi.state.codes[CODE] = GIFT;
  await addTestWallet(services);
  await renderScreen(RedeemScreen, { services });
  fireEvent.changeText(await screen.findByLabelText('Code'), text);
  return services;
}

function pressButton(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

async function completePayout(services, fields) {
  const redemption = Object.assign(services.fakeApi.state.redemptions[0], fields);
  await act(() => dispatchAndWait(services, eventsReceived([{ type: 'redemption', ...redemption }])));
}

test('redeems a code with any case, spaces and dashes for the active wallet', async () => {
  const { fakeApi } = await renderFormWithCode(' m4td-9xhb 7q2k\n');

  await pressButton('Redeem');

  expect(fakeApi.state.redemptions).toMatchObject([{ address: TEST_ADDRESS }]);
});

test('pastes a code in groups of four', async () => {
  const { platform } = await renderFormWithCode('');
  platform.clipboard.setText('m4td–9xhb–7q2k');

  await pressButton('Paste');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('M4TD 9XHB 7Q2K');
});

test('keeps the typed code when the clipboard is empty', async () => {
  await renderFormWithCode('M4TD');

  await pressButton('Paste');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('M4TD');
});

test('explains a code that is too long', async () => {
  await renderFormWithCode(`${CODE}X`);

  expect(screen.getByRole('alert')).toHaveTextContent('Too long. A code has 12 letters and digits.');
});

test('shows the server’s refusal and keeps the code', async () => {
  await renderFormWithCode('AAAABBBBCCCC');

  await pressButton('Redeem');

  expect(screen.getByRole('alert')).toHaveTextContent(/We don’t recognize this code/);
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('AAAA BBBB CCCC');
});

test('shows the amount and the transaction once the payout is mined', async () => {
  const services = await renderFormWithCode();
  await pressButton('Redeem');

  await completePayout(services, { status: 'paid', txHash: `0x${'ab'.repeat(32)}` });

  expect(screen.getByText('You received 25 DAI')).toBeOnTheScreen();
  expect(screen.getByText('0xabab…abab')).toBeOnTheScreen();
});

test('offers the code again after a failed payout', async () => {
  const services = await renderFormWithCode();
  await pressButton('Redeem');
  await completePayout(services, { status: 'failed' });

  await pressButton('Try again');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('M4TD 9XHB 7Q2K');
});

test('disables Redeem while offline', async () => {
  const services = await renderFormWithCode();

  await act(() => dispatchAndWait(services, connectivityChanged(false)));

  expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
});
